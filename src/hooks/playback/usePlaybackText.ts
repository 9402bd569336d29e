import { secondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { findEditedPreset } from '../../domain/sound/presets';
import { getNoiseSound } from '../../playback/playbackSelectors';
import { useAppData } from '../useAppData';
import { useFormatters } from '../useLocale';
import { usePlaybackState } from './usePlayback';
import { useRemainingSec } from './useRemainingSec';
import { useSoundLabels } from './useSoundLabels';

// Each hook selects a string, so a volume change does not re-render its caller.

export function useSourceName(): string {
  const { t } = useTranslation();
  const presets = useAppData(data => data.presets);
  const editedPreset = useAppData(findEditedPreset);
  const { getSoundName } = useSoundLabels();
  const { isolateText } = useFormatters();
  return usePlaybackState(({ request }) => {
    switch (request?.source.kind) {
      case 'noise':
        return request.origin === 'sounds' &&
          request.source.presetId === editedPreset?.id
          ? t('sound.editedName', { name: editedPreset.name })
          : getSoundName(request.source, presets);
      case 'music':
        return isolateText(request.source.music.title);
      default:
        return '';
    }
  });
}

/** Returns why the sound is paused or has failed, or null otherwise. */
export function useReasonText(): string | null {
  const { t } = useTranslation();
  return usePlaybackState(state => {
    switch (state.status) {
      case 'paused':
        return t(`lockScreen.reason.${state.reason}`);
      case 'failed':
        return t(`player.reason.${state.reason}`);
      default:
        return null;
    }
  });
}

/** Says when the sound ends. Returns null for music without a timer, which may end with its file. */
export function useTimerText(
  countdownKey: 'player.timeLeft' | 'player.fadesOutIn',
): string | null {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const remainingSec = useRemainingSec(secondsInMinute);
  const isNoise = usePlaybackState(state => getNoiseSound(state) !== null);
  if (remainingSec !== null) {
    return t(countdownKey, { duration: formatDuration(remainingSec) });
  }
  return isNoise ? t('player.untilStopped') : null;
}
