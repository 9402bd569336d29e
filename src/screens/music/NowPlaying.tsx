import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import type { Song } from '../../domain/schemas/song';
import {
  useIsCurrentOrigin,
  usePlayback,
  usePlaybackState,
} from '../../hooks/playback/usePlayback';
import { useReasonText } from '../../hooks/playback/usePlaybackText';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useLocale';
import { seekToSong } from '../../playback/musicPlayback';
import { getStoredPositionSec } from '../../playback/musicSelectors';
import { colors } from '../../theme/colors';
import { PositionSlider } from './PositionSlider';
import { useMusicNotch } from './useMusicNotch';

/** Returns why `song` is silent although the user did not pause it, or null. */
function useProblemText(song: Song): string | null {
  const { t } = useTranslation();
  const reasonText = useReasonText();
  const isCutOff = usePlaybackState(
    state =>
      state.request?.origin === 'music' &&
      'reason' in state &&
      state.reason !== 'user',
  );
  if (song.failure) {
    return t(`music.failure.${song.failure}`);
  }
  return isCutOff ? reasonText : null;
}

/** The current song's name, its notch and its position. */
export function NowPlaying({ song }: { song: Song }) {
  const { t } = useTranslation();
  const { isolateText, joinDetails } = useFormatters();
  const { pitchText, widthText } = useMusicNotch();
  const playback = usePlayback();
  const isActive = useIsCurrentOrigin('music');
  const problemText = useProblemText(song);
  const storedPositionSec = useAppData(data =>
    getStoredPositionSec(data, song),
  );
  const runSeekToSong = useAction(seekToSong);

  return (
    <View>
      {/* One line, so that choosing a song does not move the rows. Its row has the full name. */}
      <AppText
        role="heading"
        variant="section"
        align="center"
        numberOfLines={1}
      >
        {isolateText(song.title)}
      </AppText>
      <AppText
        variant="label"
        weight="regular"
        align="center"
        color={problemText ? colors.warning : colors.textSecondary}
      >
        {problemText ??
          joinDetails([t('music.without', { pitch: pitchText }), widthText])}
      </AppText>
      <PositionSlider
        key={song.fileName}
        durationSec={song.durationSec}
        getPositionSec={
          isActive ? playback.getMusicPositionSec : () => storedPositionSec
        }
        onSeek={positionSec => runSeekToSong(song, positionSec)}
      />
    </View>
  );
}
