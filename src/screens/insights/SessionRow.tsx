import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import type { Session } from '../../domain/schemas/session';
import { useAppData } from '../../hooks/useAppData';
import { useIsLargeText } from '../../hooks/useBreakpoints';
import { useFormatters } from '../../hooks/useLocale';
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
  const { mode, noiseType, presetId, startedAt, durationSec } = session;
  const presetName = useAppData(
    data => data.presets.find(({ id }) => id === presetId)?.name,
  );
  const modeLabel = t(MODE_LABEL_KEYS[mode]);
  const soundName =
    presetName ?? (noiseType && t(`sound.noiseName.${noiseType}`));
  const subject = noiseType ?? (mode === 'music' ? 'music' : 'narrowband');

  return (
    <Card accessible style={styles.card}>
      {!isLargeText && <Thumbnail subject={subject} size={sizes.touchTarget} />}
      <View style={styles.text}>
        <Row gap={0} justify="space-between" style={styles.titleRow}>
          <AppText weight="bold" style={styles.title}>
            {soundName ?? modeLabel}
          </AppText>
          <AppText variant="label" color={colors.accent}>
            {formatDuration(durationSec)}
          </AppText>
        </Row>
        <AppText variant="caption" color={colors.textSecondary}>
          {joinDetails([
            formatTime(new Date(startedAt)),
            soundName ? modeLabel : null,
          ])}
        </AppText>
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
