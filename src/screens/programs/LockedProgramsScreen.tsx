import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { LockedTab } from '../../components/feedback/LockedTab';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { RowText } from '../../components/rows/RowText';
import { AppText } from '../../components/text/AppText';
import { PROGRAM_DAY_COUNTS, PROGRAM_IDS } from '../../domain/schemas/program';
import { useIsLargeText } from '../../hooks/useBreakpoints';
import { useFormatters } from '../../hooks/useLocale';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/layout';
import { DiagramCard } from './diagrams/DiagramCard';
import { ATTENTION_CYCLE } from './diagrams/lessonDiagrams';

export function LockedProgramsScreen() {
  const { t } = useTranslation();
  return (
    <LockedTab
      title={t('tabs.Programs')}
      subtitle={t('programs.subtitle')}
      subject="habituation"
      headline={t('programs.locked.headline')}
      preview={<ProgramsPreview />}
      features={[
        { icon: 'today-outline', text: t('programs.locked.days') },
        { icon: 'leaf-outline', text: t('programs.locked.exercises') },
      ]}
    />
  );
}

function ProgramsPreview() {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const isLargeText = useIsLargeText();
  return (
    <>
      <Card>
        {PROGRAM_IDS.map(programId => (
          <Row key={programId}>
            {!isLargeText && (
              <Thumbnail subject={programId} size={sizes.touchTarget} />
            )}
            <RowText
              title={t(`programs.name.${programId}`)}
              subtitle={joinDetails([
                t('units.days', { count: PROGRAM_DAY_COUNTS[programId] }),
                t(`programs.tagline.${programId}`),
              ])}
            />
          </Row>
        ))}
      </Card>
      <AppText variant="label" color={colors.accent} style={styles.sampleTitle}>
        {joinDetails([
          t('programs.locked.sample'),
          t('lessons.attentionAndThreat.title'),
        ])}
      </AppText>
      <DiagramCard diagram={ATTENTION_CYCLE} />
    </>
  );
}

const styles = StyleSheet.create({
  sampleTitle: { marginTop: spacing.xs },
});
