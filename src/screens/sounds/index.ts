export { SoundsScreen } from './SoundsScreen';
