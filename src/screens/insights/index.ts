export { InsightsScreen } from './InsightsScreen';
export { SessionHistoryScreen } from './SessionHistoryScreen';
