export { PlanScreen } from './PlanScreen';
export { useOpenPlanStep } from './useOpenPlanStep';
