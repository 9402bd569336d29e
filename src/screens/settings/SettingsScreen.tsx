import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SettingsGroup } from '../../components/rows/SettingsGroup';
import { InfoRow, SettingsRow } from '../../components/rows/SettingsRow';
import { useAction } from '../../hooks/useAction';
import type { StackScreenProps } from '../../navigation/routes';
import { clearIntakeDraft } from '../../state/intakeActions';
import { DataSettingsGroup, DeleteDataGroup } from '../backup';
import { LanguageSettingsRow } from '../language';
import { LegalSettingsRow } from '../legal';
import { MusicSettingsGroup } from '../music';
import { ReminderSettingsRow } from '../reminders';
import { PremiumSettingsGroup } from '../subscription';
import { SoundSettingsGroup } from './SoundSettingsGroup';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const runClearIntakeDraft = useAction(clearIntakeDraft);

  function retakeIntake() {
    // The draft may hold the answers of an abandoned retake.
    runClearIntakeDraft();
    navigation.navigate('Intake');
  }

  return (
    <Screen header={<ScreenHeader title={t('more.settings')} />}>
      <SettingsGroup title={t('settings.general')}>
        <LanguageSettingsRow />
        <ReminderSettingsRow kind="bedtime" />
        <ReminderSettingsRow kind="streak" />
      </SettingsGroup>
      <SoundSettingsGroup />
      <PremiumSettingsGroup />
      <DataSettingsGroup />
      <MusicSettingsGroup />
      <SettingsGroup title={t('settings.health')}>
        <SettingsRow
          icon="medkit-outline"
          label={t('doctorAdvice.title')}
          onPress={() => navigation.navigate('DoctorAdvice')}
        />
        <SettingsRow
          icon="clipboard-outline"
          label={t('settings.retakeIntake')}
          description={t('settings.retakeIntakeDescription')}
          onPress={retakeIntake}
        />
        <LegalSettingsRow documentId="disclaimer" />
      </SettingsGroup>
      <SettingsGroup title={t('settings.about')}>
        <LegalSettingsRow documentId="privacy" />
        <LegalSettingsRow documentId="terms" />
        <SettingsRow
          icon="code-slash-outline"
          label={t('legal.licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
        <InfoRow
          icon="information-circle-outline"
          label={t('settings.version')}
          value={version}
        />
      </SettingsGroup>
      <DeleteDataGroup />
    </Screen>
  );
}
