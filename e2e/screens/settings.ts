import type { ScreenFlow } from './ScreenFlow';

export const settingsFlows: ScreenFlow[] = [];
