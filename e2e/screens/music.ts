import type { ScreenFlow } from './ScreenFlow';

export const musicFlows: ScreenFlow[] = [];
