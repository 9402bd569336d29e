import type { ScreenFlow } from './ScreenFlow';

export const calibrationFlows: ScreenFlow[] = [];
