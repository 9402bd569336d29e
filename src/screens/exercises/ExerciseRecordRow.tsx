import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { DisclosureIcon } from '../../components/icons/DisclosureIcon';
import { PressableCard } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { RowText } from '../../components/rows/RowText';
import { AppText } from '../../components/text/AppText';
import { getConclusion, isExerciseId } from '../../domain/exercises/exercise';
import type { CbtRecord } from '../../domain/schemas/cbt';
import { useIsLargeText } from '../../hooks/useBreakpoints';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/layout';
import { useRecordLabels } from './useRecordLabels';

export function ExerciseRecordRow({ record }: { record: CbtRecord }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { name, date } = useRecordLabels(record);
  const { id: recordId, exerciseId } = record;
  const conclusion = getConclusion(record);
  return (
    <PressableCard
      role="button"
      style={styles.card}
      onPress={() => navigation.navigate('ExerciseRecord', { recordId })}
    >
      <Row>
        {!isLargeText && isExerciseId(exerciseId) && (
          <Thumbnail subject={exerciseId} size={sizes.touchTarget} />
        )}
        <RowText title={name} subtitle={date} />
        <DisclosureIcon />
      </Row>
      {conclusion && (
        <AppText numberOfLines={2} color={colors.textBody}>
          {conclusion.answer}
        </AppText>
      )}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
});
