import type { ScreenFlow } from './ScreenFlow';

export const paywallFlows: ScreenFlow[] = [];
