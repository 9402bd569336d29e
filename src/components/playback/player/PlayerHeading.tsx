import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlaybackState } from '../../../hooks/playback/usePlayback';
import { useSourceName } from '../../../hooks/playback/usePlaybackText';
import { useSoundLabels } from '../../../hooks/playback/useSoundLabels';
import { useFormatters } from '../../../hooks/useLocale';
import type { PlaybackState } from '../../../playback/PlaybackState';
import { spacing } from '../../../theme/layout';
import { AppText } from '../../text/AppText';

export function PlayerHeading() {
  const { t } = useTranslation();
  const { formatFrequency, joinDetails } = useFormatters();
  const { getLayerLabels, getPitchLabel } = useSoundLabels();
  const name = useSourceName();

  function listDetails({ request }: PlaybackState): (string | null)[] {
    const source = request?.source;
    switch (source?.kind) {
      case 'noise': {
        const noiseName = t(`sound.noiseName.${source.sound.noiseType}`);
        return [
          noiseName === name ? null : noiseName,
          getPitchLabel(source.sound),
          ...getLayerLabels(source.sound),
        ];
      }
      case 'music':
        return [t('player.music'), formatFrequency(source.music.centerHz)];
      default:
        return [];
    }
  }

  const details = usePlaybackState(state => joinDetails(listDetails(state)));
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title" align="center" numberOfLines={3}>
        {name}
      </AppText>
      {details !== '' && (
        <AppText variant="label" weight="regular" align="center">
          {details}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs, marginBottom: spacing.sm },
});
