import type { ScreenFlow } from './ScreenFlow';

export const exercisesFlows: ScreenFlow[] = [];
