import type { AudioRoute } from './AudioRoute';

export interface AudioServices {
  audioRoute: AudioRoute;
}
