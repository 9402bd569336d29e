import type { Session } from '../domain/schemas/session';
import type { PlaybackOrigin } from './PlaybackState';

export const SESSION_MODE_BY_ORIGIN: Record<PlaybackOrigin, Session['mode']> = {
  tune: 'tune',
  guidedMatch: 'tune',
  calibration: 'tune',
  sounds: 'sounds',
  program: 'sounds',
  reliefEngine: 'sounds',
  sleep: 'sleep',
  quickRelief: 'quickRelief',
  music: 'music',
};
