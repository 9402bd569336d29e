import { createErrorHandler } from '../services/Logger';
import { startEntitlementSync } from '../state/startEntitlementSync';
import { startLanguageSync } from '../state/startLanguageSync';
import { startReminderSync } from '../state/startReminderSync';
import type { StateContext } from '../state/StateContext';
import { createPlayback } from './createPlayback';
import { startMusicSync } from './musicPlayback';
import type { Playback } from './Playback';
import { startSelectionSync } from './selectionPlayback';
import { startExclusionSync } from './startExclusionSync';
import { startVolumeSync } from './startVolumeSync';

/** The objects that live as long as the process. Actions that control sound take it as their context. */
export interface Runtime extends StateContext {
  playback: Playback;
}

/** Starts playback and the syncs that follow the store. Their listeners are never removed. */
export function startRuntime(context: StateContext): Runtime {
  const { files, logger } = context.services;
  startLanguageSync(context);
  startEntitlementSync(context);
  startReminderSync(context);
  // An exported file stays until the next launch, so that the receiving app can read it.
  files
    .deleteTemporaryFiles()
    .catch(createErrorHandler(logger, 'files.deleteTemporary'));
  const runtime = { ...context, playback: createPlayback(context) };
  // An excluded sound must stop before the selection sync can crossfade to its fallback.
  startExclusionSync(runtime);
  startSelectionSync(runtime);
  startVolumeSync(runtime);
  startMusicSync(runtime);
  return runtime;
}
