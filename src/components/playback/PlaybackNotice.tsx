import { useTranslation } from 'react-i18next';
import type { PlaybackOrigin } from '../../domain/sound/origins';
import {
  useIsCurrentOrigin,
  usePlayback,
} from '../../hooks/playback/usePlayback';
import { useReasonText } from '../../hooks/playback/usePlaybackText';
import { Notice } from '../feedback/Notice';

/** Says why a sound of `origin` is paused or has failed, on a screen without a player. */
export function PlaybackNotice({ origin }: { origin: PlaybackOrigin }) {
  const { t } = useTranslation();
  const playback = usePlayback();
  const reasonText = useReasonText();
  const isActive = useIsCurrentOrigin(origin);
  if (!isActive || reasonText === null) {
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
