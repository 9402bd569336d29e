import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { LinkRow } from '../../components/rows/LinkRow';
import {
  DEFAULT_PERIOD,
  summarizePeriod,
} from '../../domain/insights/periodSummary';
import { useAppData } from '../../hooks/useAppData';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useLocale';
import { useSessions } from '../../hooks/useSessions';
import type { StackScreenProps } from '../../navigation/routes';
import { sizes } from '../../theme/layout';
import { ExportReportSheet } from './ExportReportSheet';
import { InsightTiles } from './InsightTiles';
import { PatternList } from './PatternList';
import { PeriodControl } from './PeriodControl';
import { StartJournalCard } from './StartJournalCard';
import { TrendCard } from './TrendCard';
import { WeeklyListeningCard } from './WeeklyListeningCard';

export function InsightsScreen({ navigation }: StackScreenProps<'Insights'>) {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const today = useToday();
  const sessions = useSessions();
  const journal = useAppData(data => data.journal);
  const programs = useAppData(data => data.programs);
  const cbt = useAppData(data => data.cbt);
  const [period, setPeriod] = useState(DEFAULT_PERIOD);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const summary = useMemo(
    () => summarizePeriod({ sessions, journal, programs, cbt }, period, today),
    [sessions, journal, programs, cbt, period, today],
  );

  return (
    <Screen
      header={<ScreenHeader title={t('more.Insights.title')} />}
      footer={
        <Button
          icon="share-outline"
          label={t('insights.export.open')}
          onPress={() => setIsSheetVisible(true)}
        />
      }
    >
      <ExportReportSheet
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      />
      <PeriodControl period={period} onSelect={setPeriod} />
      {summary.entries.length > 0 ? (
        <>
          <TrendCard entries={summary.entries} range={summary.range} />
          <PatternList patterns={summary.patterns} />
        </>
      ) : (
        <StartJournalCard />
      )}
      <WeeklyListeningCard sessions={sessions} />
      <InsightTiles period={period} mostUsedSound={summary.mostUsedSound} />
      <LinkRow
        title={t('insights.history.title')}
        subtitle={joinDetails([
          t('insights.history.sessions', { count: summary.sessions.length }),
          t(`insights.period.${period}.name`),
        ])}
        leading={<Thumbnail subject="ocean" size={sizes.touchTarget} />}
        onPress={() => navigation.navigate('SessionHistory')}
      />
    </Screen>
  );
}
