export { ExampleChart } from './chart/ExampleChart';
export { InsightsScreen } from './InsightsScreen';
export { SessionHistoryScreen } from './SessionHistoryScreen';
