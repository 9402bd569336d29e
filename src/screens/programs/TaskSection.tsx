import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { LinkRow } from '../../components/rows/LinkRow';
import { AppText } from '../../components/text/AppText';
import { findJournalEntry } from '../../domain/journal/journal';
import type { ProgramTask } from '../../domain/programs/curriculum';
import { useAppData } from '../../hooks/useAppData';
import { useToday } from '../../hooks/useClockValue';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { ExerciseRow } from '../exercises';
import { ListenTaskCard } from './ListenTaskCard';

interface TaskSectionProps {
  task: ProgramTask;
  instruction: string;
}

export function TaskSection({ task, instruction }: TaskSectionProps) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.text}>
        <AppText role="heading" variant="heading" color={colors.accent}>
          {t('programs.task.title')}
        </AppText>
        <AppText weight="semiBold">{instruction}</AppText>
      </View>
      {task.kind === 'listen' && <ListenTaskCard task={task} />}
      {task.kind === 'exercise' && <ExerciseRow exerciseId={task.exerciseId} />}
      {task.kind === 'journal' && <JournalTaskRow />}
    </>
  );
}

function JournalTaskRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const journal = useAppData(data => data.journal);
  const hasEntry = findJournalEntry(journal, today) !== undefined;
  return (
    <LinkRow
      title={t('programs.task.journal')}
      subtitle={hasEntry ? t('exercises.savedToday') : undefined}
      leading={<Thumbnail subject="pink" />}
      onPress={() => navigation.navigate('JournalEntry', { date: today })}
    />
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs, marginTop: spacing.xs },
});
