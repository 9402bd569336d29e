import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { RadioGroup } from '../../components/controls/RadioGroup';
import { Screen } from '../../components/layout/Screen';
import { StepHeader } from '../../components/layout/StepHeader';
import { AppText } from '../../components/text/AppText';
import { getRedFlags } from '../../domain/intake/redFlags';
import { intakeSchema } from '../../domain/schemas/intake';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppData } from '../../hooks/useAppData';
import type { StackScreenProps } from '../../navigation/routes';
import { saveIntakeAnswers } from '../../state/intakeActions';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { StopHelpSoundButton } from '../help';
import { getIntakeQuestion, INTAKE_FIELDS } from './intakeQuestions';
import { useFinishIntake } from './useFinishIntake';

export function IntakeScreen({ navigation }: StackScreenProps<'Intake'>) {
  const { t } = useTranslation();
  const previousIntake = useAppData(data => data.profile.intake);
  const draft = useAppData(data => data.intakeDraft);
  const runSaveIntakeAnswers = useAction(saveIntakeAnswers);
  const finishIntake = useFinishIntake();

  const answers = { ...previousIntake, ...draft };
  const firstUnansweredField = INTAKE_FIELDS.find(
    name => answers[name] === undefined,
  );
  // A retake starts at the first question. A first intake resumes, at the latest on the last one.
  const [field, setField] = useState(
    previousIntake ? 'duration' : (firstUnansweredField ?? 'dizziness'),
  );
  const stepIndex = INTAKE_FIELDS.indexOf(field);
  const title = t(`intake.question.${field}`);
  const { hint, options } = getIntakeQuestion(field, t);
  useAnnouncement(title);

  function handleBack() {
    const previousField = INTAKE_FIELDS[stepIndex - 1];
    if (previousField) {
      setField(previousField);
    } else {
      navigation.goBack();
    }
  }

  function handleContinue() {
    const nextField = INTAKE_FIELDS[stepIndex + 1];
    if (nextField) {
      setField(nextField);
      return;
    }
    const intake = intakeSchema.parse(answers);
    if (getRedFlags(intake).length > 0) {
      navigation.navigate('IntakeAdvice', { intake });
    } else {
      finishIntake(intake);
    }
  }

  return (
    <Screen
      stepKey={field}
      header={
        <StepHeader
          stepIndex={stepIndex}
          stepCount={INTAKE_FIELDS.length}
          onBack={handleBack}
        />
      }
      footer={
        <>
          <StopHelpSoundButton />
          <Button
            label={t('common.continue')}
            isDisabled={answers[field] === undefined}
            onPress={handleContinue}
          />
        </>
      }
    >
      <View style={styles.question}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {hint ? <AppText color={colors.textSecondary}>{hint}</AppText> : null}
      </View>
      <RadioGroup
        label={title}
        options={options}
        selectedValue={answers[field]}
        onSelect={value => runSaveIntakeAnswers({ [field]: value })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.sm, paddingVertical: spacing.sm },
});
