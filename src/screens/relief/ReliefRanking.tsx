import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { Notice } from '../../components/feedback/Notice';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { SectionHeader } from '../../components/text/SectionHeader';
import { isEarlyRank } from '../../domain/relief/relief';
import {
  listRankedSounds,
  type ScoredSound,
} from '../../domain/relief/scoredSounds';
import { useSoundName } from '../../hooks/playback/useSoundName';
import { useSoundLabels } from '../../hooks/playback/useSoundLabels';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useLocale';
import { getChoiceArtworkSubject } from '../../playback/playbackSelectors';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/layout';
import { useReliefData } from './useReliefData';

export function ReliefRanking() {
  const { t } = useTranslation();
  const { getSoundName } = useSoundLabels();
  const data = useReliefData();
  const ranking = listRankedSounds(data);
  const [topSound] = ranking;
  useAnnouncement(
    topSound
      ? t('relief.leader', {
          name: getSoundName(topSound.choice, data.presets),
        })
      : null,
  );

  return (
    <View>
      <SectionHeader title={t('relief.ranking')} />
      {topSound ? (
        <Card role="list">
          {ranking.map(scoredSound => (
            <RankingRow key={scoredSound.soundKey} scoredSound={scoredSound} />
          ))}
        </Card>
      ) : (
        <Notice message={t('relief.emptyRanking')} />
      )}
    </View>
  );
}

function RankingRow({ scoredSound }: { scoredSound: ScoredSound }) {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { choice, wins, trials, score } = scoredSound;
  const name = useSoundName(choice);
  return (
    <Row accessible role="listitem">
      <Thumbnail
        subject={getChoiceArtworkSubject(choice)}
        size={sizes.iconDisc}
      />
      <View style={styles.details}>
        <Row gap={0} justify="space-between" style={styles.labels}>
          <AppText variant="label" style={styles.label}>
            {name}
          </AppText>
          <AppText
            variant="caption"
            color={colors.textSecondary}
            style={styles.label}
          >
            {joinDetails([
              isEarlyRank(scoredSound) ? t('relief.early') : null,
              t('relief.chosen', { winCount: wins, trialCount: trials }),
            ])}
          </AppText>
        </Row>
        <ProgressBar progress={score} color={colors.accent} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, gap: spacing.sm },
  labels: { flexWrap: 'wrap' },
  label: { flexShrink: 1 },
});
