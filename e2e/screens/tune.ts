import type { ScreenFlow } from './ScreenFlow';

export const tuneFlows: ScreenFlow[] = [];
