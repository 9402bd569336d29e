export { LockedQuickReliefRow } from './LockedQuickReliefRow';
export { QuickReliefCard } from './QuickReliefCard';
export { QuickReliefScreen } from './QuickReliefScreen';
export { ReliefEngineScreen } from './ReliefEngineScreen';
