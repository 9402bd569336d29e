export { PlanScreen } from './PlanScreen';
export { PlanStepRow } from './PlanStepRow';
