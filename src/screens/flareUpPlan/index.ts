export { FlareUpPlanCard } from './FlareUpPlanCard';
export { FlareUpPlanScreen } from './FlareUpPlanScreen';
