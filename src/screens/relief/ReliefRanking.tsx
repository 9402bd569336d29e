import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { Notice } from '../../components/feedback/Notice';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { SectionHeader } from '../../components/text/SectionHeader';
import { isEarlyRank, rankReliefScores } from '../../domain/relief/relief';
import type { ReliefScore } from '../../domain/schemas/relief';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useLocale';
import { waveStyles } from '../../theme/artwork';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/layout';

export function ReliefRanking() {
  const { t } = useTranslation();
  const ranking = rankReliefScores(useAppData(data => data.relief));
  const [topScore] = ranking;
  useAnnouncement(
    topScore
      ? t('relief.leader', { name: t(`sound.noiseName.${topScore.soundKey}`) })
      : null,
  );

  return (
    <View>
      <SectionHeader title={t('relief.ranking')} />
      {topScore ? (
        <Card role="list">
          {ranking.map(score => (
            <RankingRow key={score.soundKey} reliefScore={score} />
          ))}
        </Card>
      ) : (
        <Notice message={t('relief.emptyRanking')} />
      )}
    </View>
  );
}

function RankingRow({ reliefScore }: { reliefScore: ReliefScore }) {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { soundKey, wins, trials, score } = reliefScore;
  return (
    <Row accessible role="listitem">
      <Thumbnail subject={soundKey} size={sizes.iconDisc} />
      <View style={styles.details}>
        <Row gap={0} justify="space-between" style={styles.labels}>
          <AppText variant="label" style={styles.label}>
            {t(`sound.noiseName.${soundKey}`)}
          </AppText>
          <AppText
            variant="caption"
            color={colors.textSecondary}
            style={styles.label}
          >
            {joinDetails([
              isEarlyRank(reliefScore) ? t('relief.early') : null,
              t('relief.chosen', { winCount: wins, trialCount: trials }),
            ])}
          </AppText>
        </Row>
        <ProgressBar
          progress={score}
          color={waveStyles[soundKey].gradientEndColor}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, gap: spacing.sm },
  labels: { flexWrap: 'wrap' },
  label: { flexShrink: 1 },
});
