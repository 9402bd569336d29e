import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { IconDisc } from '../../components/icons/IconDisc';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { LinkRow } from '../../components/rows/LinkRow';
import { useAppData } from '../../hooks/useAppData';
import type { StackScreenProps } from '../../navigation/routes';
import { ExportReportSheet } from './ExportReportSheet';
import { InsightTiles } from './InsightTiles';
import { JournalTrendsCard } from './JournalTrendsCard';
import { WeeklyListeningCard } from './WeeklyListeningCard';

export function InsightsScreen({ navigation }: StackScreenProps<'Insights'>) {
  const { t } = useTranslation();
  const sessionCount = useAppData(data => data.sessions.length);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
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
      <WeeklyListeningCard />
      <InsightTiles />
      <JournalTrendsCard />
      <LinkRow
        title={t('insights.history.title')}
        subtitle={t('insights.history.sessions', { count: sessionCount })}
        leading={<IconDisc name="time-outline" />}
        onPress={() => navigation.navigate('SessionHistory')}
      />
      <ExportReportSheet
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}
