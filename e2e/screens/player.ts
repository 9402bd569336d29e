import type { ScreenFlow } from './ScreenFlow';

export const playerFlows: ScreenFlow[] = [];
