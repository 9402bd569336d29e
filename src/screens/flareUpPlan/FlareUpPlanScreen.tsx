import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { TextField } from '../../components/controls/TextField';
import { UnsavedAnswersGuard } from '../../components/feedback/UnsavedAnswersGuard';
import { HeroScreen } from '../../components/layout/HeroScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { PageTitle } from '../../components/text/PageTitle';
import {
  EMPTY_FLARE_UP_PLAN,
  MAX_PLAN_TEXT_LENGTH,
  PLAN_TEXT_FIELDS,
} from '../../domain/programs/flareUpPlan';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useAppData';
import { useAutosave } from '../../hooks/useAutosave';
import { saveFlareUpPlan } from '../../state/programActions';
import { PlanSoundField } from './PlanSoundField';

/** Not a premium route, so the plan stays editable after a lapse. */
export function FlareUpPlanScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const storedPlan = useAppData(data => data.flareUpPlan);
  const runSaveFlareUpPlan = useAction(saveFlareUpPlan);
  const plan = useAutosave(
    storedPlan ?? EMPTY_FLARE_UP_PLAN,
    runSaveFlareUpPlan,
  );

  return (
    <HeroScreen
      isCompact
      subject="ocean"
      header={<ScreenHeader />}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <PageTitle
        title={t('flareUpPlan.title')}
        subtitle={t('flareUpPlan.intro')}
      />
      <UnsavedAnswersGuard autosave={plan} />
      <PlanSoundField
        soundKey={plan.value.soundKey}
        onChange={soundKey => plan.setValue({ ...plan.value, soundKey })}
      />
      {PLAN_TEXT_FIELDS.map(field => (
        <TextField
          key={field}
          multiline
          isCompact
          label={t(`flareUpPlan.${field}.label`)}
          placeholder={t(`flareUpPlan.${field}.placeholder`)}
          maxLength={MAX_PLAN_TEXT_LENGTH}
          value={plan.value[field]}
          onChangeText={text => plan.setValue({ ...plan.value, [field]: text })}
        />
      ))}
    </HeroScreen>
  );
}
