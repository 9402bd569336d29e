import type { ScreenFlow } from './ScreenFlow';

export const journalFlows: ScreenFlow[] = [];
