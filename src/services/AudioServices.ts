import type { AudioOutput } from './AudioOutput';
import type { AudioRoute } from './AudioRoute';
import type { AudioSession } from './AudioSession';
import type { LockScreenControls } from './LockScreenControls';

export interface AudioServices {
  audioOutput: AudioOutput;
  audioRoute: AudioRoute;
  audioSession: AudioSession;
  lockScreenControls: LockScreenControls;
}
