import { useTranslation } from 'react-i18next';
import type { PlaybackOrigin } from '../../domain/sound/origins';
import {
  useIsCurrentOrigin,
  usePlayback,
  usePlaybackState,
} from '../../hooks/playback/usePlayback';
import { useReasonText } from '../../hooks/playback/usePlaybackText';
import { Notice } from '../feedback/Notice';

/** Says why a sound of `origin` was interrupted or has failed, on a screen without a player. */
export function PlaybackNotice({ origin }: { origin: PlaybackOrigin }) {
  const { t } = useTranslation();
  const playback = usePlayback();
  const reasonText = useReasonText();
  const isActive = useIsCurrentOrigin(origin);
  const isPausedByUser = usePlaybackState(
    state => state.status === 'paused' && state.reason === 'user',
  );
  if (!isActive || isPausedByUser || reasonText === null) {
    return null;
  }
  return (
    <Notice
      variant="warning"
      message={reasonText}
      action={{ label: t('common.retry'), onPress: playback.resume }}
    />
  );
}
