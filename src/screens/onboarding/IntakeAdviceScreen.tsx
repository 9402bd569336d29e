import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Icon } from '../../components/icons/Icon';
import { PressableCard } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/text/AppText';
import type { StackScreenProps } from '../../navigation/routes';
import { iconSizes } from '../../theme/layout';
import { DoctorAdvice, DoctorAdviceHeader } from '../doctorAdvice';
import { StopHelpSoundButton } from '../help';
import { useFinishIntake } from './useFinishIntake';

export function IntakeAdviceScreen({
  route,
}: StackScreenProps<'IntakeAdvice'>) {
  const { intake } = route.params;
  const { t } = useTranslation();
  const finishIntake = useFinishIntake();
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  return (
    <Screen header={<DoctorAdviceHeader />}>
      <StopHelpSoundButton />
      <DoctorAdvice intake={intake} />
      <PressableCard
        role="checkbox"
        aria-checked={isAcknowledged}
        isActive={isAcknowledged}
        style={styles.checkbox}
        onPress={() => setIsAcknowledged(!isAcknowledged)}
      >
        <Icon
          name={isAcknowledged ? 'checkbox' : 'square-outline'}
          size={iconSizes.lg}
        />
        <AppText style={styles.checkboxLabel}>
          {t('doctorAdvice.acknowledge')}
        </AppText>
      </PressableCard>
      {/* Not a fixed footer, which would show a disabled button while the checkbox is out of view. */}
      <Button
        label={t('common.continue')}
        isDisabled={!isAcknowledged}
        onPress={() => finishIntake(intake)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  checkbox: { flexDirection: 'row', alignItems: 'center', marginTop: 'auto' },
  checkboxLabel: { flex: 1 },
});
