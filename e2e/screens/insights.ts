import type { ScreenFlow } from './ScreenFlow';

export const insightsFlows: ScreenFlow[] = [];
