import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useAppData } from '../../hooks/useAppData';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/layout';
import { ExerciseRecordRow } from './ExerciseRecordRow';

export function ExerciseRecordsScreen({
  navigation,
}: StackScreenProps<'ExerciseRecords'>) {
  const { t } = useTranslation();
  const records = useAppData(data => data.cbt);
  const header = <ScreenHeader title={t('exercises.records.title')} />;

  if (records.length === 0) {
    return (
      <Screen
        header={header}
        footer={
          <Button
            label={t('exercises.records.emptyAction')}
            onPress={navigation.goBack}
          />
        }
      >
        <EmptyState
          subject="thoughtRecord"
          title={t('exercises.records.emptyTitle')}
          message={t('exercises.records.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false} header={header}>
      <FlashList
        data={[...records].reverse()}
        keyExtractor={record => record.id}
        renderItem={({ item }) => <ExerciseRecordRow record={item} />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
