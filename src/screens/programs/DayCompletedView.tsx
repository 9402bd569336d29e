import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import type { ProgramId } from '../../domain/schemas/program';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getCompletionText } from './completionText';
import { StreakBadge } from './StreakBadge';
import { useProgram } from './useProgram';

export function DayCompletedView({ programId }: { programId: ProgramId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nextDay, currentStreak } = useProgram(programId);
  const completionText = getCompletionText(nextDay, t);
  useAnnouncement(completionText.title);
  return (
    <Screen
      footer={<Button label={t('common.close')} onPress={navigation.goBack} />}
    >
      <EmptyState subject={programId} {...completionText}>
        <Row justify="center">
          <StreakBadge dayCount={currentStreak} />
        </Row>
      </EmptyState>
    </Screen>
  );
}
