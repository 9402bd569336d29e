import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Card } from '../../components/layout/Card';
import { useToday } from '../../hooks/useClockValue';

/** Takes the place of the chart in a period without entries. */
export function StartJournalCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  return (
    <Card>
      <EmptyState
        subject="habituation"
        title={t('insights.emptyTitle')}
        message={t('insights.noEntries')}
      />
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('insights.addEntry')}
        onPress={() => navigation.navigate('JournalEntry', { date: today })}
      />
    </Card>
  );
}
