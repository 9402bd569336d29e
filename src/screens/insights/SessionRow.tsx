import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { isListeningSession } from '../../domain/insights/listening';
import { getStartTimeOfDay } from '../../domain/insights/sessionHistory';
import type { Session, SoundUsage } from '../../domain/schemas/session';
import { useAppData } from '../../hooks/useAppData';
import { useIsLargeText } from '../../hooks/useBreakpoints';
import { useFormatters } from '../../hooks/useLocale';
import { getPresetName } from '../../i18n/getPresetName';
import { getSoundKindName } from '../../i18n/insightLabels';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/layout';

const MODE_LABEL_KEYS = {
  tune: 'tabs.Tune',
  sounds: 'tabs.Sounds',
  sleep: 'lockScreen.mode.sleep',
  quickRelief: 'lockScreen.mode.quickRelief',
  music: 'lockScreen.mode.music',
} as const;

export function SessionRow({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { formatDuration, formatTime, joinDetails } = useFormatters();
  const isLargeText = useIsLargeText();
  const presets = useAppData(data => data.presets);
  const { mode, noiseType, ambience, sounds, durationSec } = session;
  const isListening = isListeningSession(session);
  const modeLabel = t(MODE_LABEL_KEYS[mode]);
  const soundName = getSoundName(session);
  const subject =
    ambience ?? noiseType ?? (mode === 'music' ? 'music' : 'narrowband');

  function getSoundName(usage: SoundUsage): string | undefined {
    const layerNames = [usage.noiseType, usage.ambience].flatMap(soundKind =>
      soundKind ? getSoundKindName(t, soundKind) : [],
    );
    return (
      getPresetName(t, presets, usage.presetId) ??
      (layerNames.length > 0 ? joinDetails(layerNames) : undefined)
    );
  }

  return (
    <Card accessible style={styles.card}>
      {!isLargeText && <Thumbnail subject={subject} size={sizes.touchTarget} />}
      <View style={styles.text}>
        <Row gap={0} justify="space-between" style={styles.titleRow}>
          <AppText weight="bold" style={styles.title}>
            {soundName ?? modeLabel}
          </AppText>
          <AppText
            variant="label"
            color={isListening ? colors.accent : colors.textSecondary}
          >
            {formatDuration(durationSec)}
          </AppText>
        </Row>
        <AppText variant="caption" color={colors.textSecondary}>
          {joinDetails([
            formatTime(getStartTimeOfDay(session)),
            soundName ? modeLabel : null,
            isListening ? null : t('insights.history.notCounted'),
          ])}
        </AppText>
        {sounds?.map((usage, index) => (
          <AppText key={index} variant="caption" color={colors.textSecondary}>
            {joinDetails([
              getSoundName(usage) ?? modeLabel,
              formatDuration(usage.durationSec),
            ])}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  titleRow: { flexWrap: 'wrap' },
  title: { flexShrink: 1, paddingEnd: spacing.sm },
});
