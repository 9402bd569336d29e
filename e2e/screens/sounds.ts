import type { ScreenFlow } from './ScreenFlow';

export const soundsFlows: ScreenFlow[] = [];
