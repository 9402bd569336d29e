import type { ScreenFlow } from './ScreenFlow';

export const programsFlows: ScreenFlow[] = [];
