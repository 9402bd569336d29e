import type { ScreenFlow } from './ScreenFlow';

export const dataFlows: ScreenFlow[] = [];
