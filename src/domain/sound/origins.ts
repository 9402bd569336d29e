import type { Session } from '../schemas/session';
import type { Settings } from '../schemas/settings';
import { listLayers, mapLayerVolumes } from './layers';
import { getMaxVolume } from './volume';

interface OriginConfig {
  sessionMode: Session['mode'];
  /**
   * The setting that stores the level. `editorSelection` has a volume per layer;
   * the others hold one for all layers. Null when the screen keeps it to itself.
   */
  volumeKey: Extract<
    keyof Settings,
    `${string}Volume` | 'editorSelection'
  > | null;
  /** A test signal has no lock-screen controls and stops when the app leaves the foreground. */
  isTestSignal: boolean;
  /** Whether the stored calibration balances the ears. */
  isCalibrated: boolean;
}

const THERAPY_OUTPUT = { isTestSignal: false, isCalibrated: true } as const;
const TEST_SIGNAL = {
  sessionMode: 'tune',
  volumeKey: null,
  isTestSignal: true,
  isCalibrated: true,
} as const;

/** Every feature that can start playback. */
export const ORIGINS = {
  tune: TEST_SIGNAL,
  guidedMatch: TEST_SIGNAL,
  // An earlier calibration must not bias the tones that measure a new one.
  calibration: { ...TEST_SIGNAL, isCalibrated: false },
  sounds: {
    ...THERAPY_OUTPUT,
    sessionMode: 'sounds',
    volumeKey: 'editorSelection',
  },
  program: {
    ...THERAPY_OUTPUT,
    sessionMode: 'sounds',
    volumeKey: 'programVolume',
  },
  reliefEngine: {
    ...THERAPY_OUTPUT,
    sessionMode: 'sounds',
    volumeKey: 'reliefVolume',
  },
  sleep: { ...THERAPY_OUTPUT, sessionMode: 'sleep', volumeKey: 'sleepVolume' },
  quickRelief: {
    ...THERAPY_OUTPUT,
    sessionMode: 'quickRelief',
    volumeKey: 'reliefVolume',
  },
  help: { ...THERAPY_OUTPUT, sessionMode: 'sounds', volumeKey: 'helpVolume' },
  music: { ...THERAPY_OUTPUT, sessionMode: 'music', volumeKey: 'musicVolume' },
} as const satisfies Record<string, OriginConfig>;

export type PlaybackOrigin = keyof typeof ORIGINS;

/** The settings field in which each screen stores its selection. */
export const SELECTION_KEYS = {
  sounds: 'editorSelection',
  sleep: 'sleepSelection',
} as const;
export type SelectionOrigin = keyof typeof SELECTION_KEYS;

export function isSelectionOrigin(origin: string): origin is SelectionOrigin {
  return origin in SELECTION_KEYS;
}

/** Returns the one volume of all layers of `origin`, or null if it has none. */
export function getMasterVolume(
  settings: Settings,
  origin: PlaybackOrigin,
): number | null {
  const { volumeKey } = ORIGINS[origin];
  return volumeKey === null || volumeKey === 'editorSelection'
    ? null
    : settings[volumeKey];
}

/** Returns the highest volume that a slider of `origin` shows. */
export function getHighestVolume(
  settings: Settings,
  origin: PlaybackOrigin,
): number {
  const layerVolumes = listLayers(settings.editorSelection.sound).map(
    ({ volume }) => volume,
  );
  return Math.min(
    getMasterVolume(settings, origin) ?? Math.max(...layerVolumes),
    getMaxVolume(settings),
  );
}

/** Lowers the stored volume of every origin to the cap, if `settings` enables it. */
export function capStoredVolumes(settings: Settings): Settings {
  const maxVolume = getMaxVolume(settings);
  const cappedSettings = { ...settings };
  for (const { volumeKey } of Object.values(ORIGINS)) {
    if (volumeKey === 'editorSelection') {
      cappedSettings.editorSelection = {
        ...settings.editorSelection,
        sound: mapLayerVolumes(settings.editorSelection.sound, ({ volume }) =>
          Math.min(volume, maxVolume),
        ),
      };
    } else if (volumeKey !== null) {
      cappedSettings[volumeKey] = Math.min(settings[volumeKey], maxVolume);
    }
  }
  return cappedSettings;
}
