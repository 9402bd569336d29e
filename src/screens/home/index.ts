export { HomeScreen } from './HomeScreen';
export { MoreScreen } from './MoreScreen';
