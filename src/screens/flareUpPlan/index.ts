export { FlareUpPlanCard } from './FlareUpPlanCard';
export { FlareUpPlanScreen } from './FlareUpPlanScreen';
export { useSoundStatus } from './useSoundStatus';
