import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listNotchCentersHz } from '../../../domain/music/musicNotch';
import { usePlaybackState } from '../../../hooks/playback/usePlayback';
import {
  useReasonText,
  useSourceName,
  useTimerText,
} from '../../../hooks/playback/usePlaybackText';
import { useSoundLabels } from '../../../hooks/playback/useSoundLabels';
import { useFormatters } from '../../../hooks/useLocale';
import type { PlaybackState } from '../../../playback/PlaybackState';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import { AppText } from '../../text/AppText';

export function PlayerHeading() {
  const { t } = useTranslation();
  const { formatFrequency, joinDetails } = useFormatters();
  const { getLayerLabels, getMixName, getPitchLabel } = useSoundLabels();
  const name = useSourceName();
  const reasonText = useReasonText();
  const timerText = useTimerText('player.fadesOutIn');

  function listDetails({ request }: PlaybackState): (string | null)[] {
    const source = request?.source;
    switch (source?.kind) {
      case 'noise': {
        const mixName = getMixName(source.sound);
        return [
          mixName === name ? null : mixName,
          getPitchLabel(source.sound),
          ...getLayerLabels(source.sound),
        ];
      }
      case 'music':
        return [
          t('player.music'),
          ...listNotchCentersHz(source.music).map(formatFrequency),
        ];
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
      <AppText
        variant="label"
        weight="regular"
        align="center"
        color={reasonText ? colors.warning : colors.textBody}
      >
        {reasonText ?? timerText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs, marginBottom: spacing.xs },
});
