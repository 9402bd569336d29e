import type { ScreenFlow } from './ScreenFlow';

export const reliefFlows: ScreenFlow[] = [];
