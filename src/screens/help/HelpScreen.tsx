import { useTranslation } from 'react-i18next';
import { HeroScreen } from '../../components/layout/HeroScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SettingsGroup } from '../../components/rows/SettingsGroup';
import { SettingsRow } from '../../components/rows/SettingsRow';
import { AppText } from '../../components/text/AppText';
import { PageTitle } from '../../components/text/PageTitle';
import { useFormatters } from '../../hooks/useLocale';
import type { StackScreenProps } from '../../navigation/routes';
import { colors } from '../../theme/colors';
import { FlareUpPlanCard } from '../flareUpPlan';
import { CalmingTools } from './CalmingTools';
import { ReassuranceCards } from './ReassuranceCards';
import { useHelplines } from './useHelplines';

/** Free, and usable before the intake. Nothing here leads to the tabs. */
export function HelpScreen({ navigation, route }: StackScreenProps<'Help'>) {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { crisisLines } = useHelplines();
  // Sleep Mode has no mini player, so a sound that starts over it must be its own.
  const origin = route.params?.palette === 'sleep' ? 'sleep' : 'help';

  return (
    <HeroScreen subject="help" header={<ScreenHeader backIcon="close" />}>
      <PageTitle title={t('help.heading')} />
      <ReassuranceCards />
      <CalmingTools origin={origin} />
      <SettingsGroup>
        <SettingsRow
          icon="call-outline"
          label={t('talk.title')}
          value={joinDetails(crisisLines.map(line => line.number))}
          onPress={() => navigation.navigate('TalkToSomeone')}
        />
        <SettingsRow
          icon="medkit-outline"
          label={t('doctorAdvice.title')}
          onPress={() => navigation.navigate('DoctorAdvice')}
        />
        <SettingsRow
          icon="library-outline"
          label={t('learn.open')}
          onPress={() => navigation.navigate('Learn')}
        />
      </SettingsGroup>
      <FlareUpPlanCard origin={origin} />
      <AppText variant="caption" align="center" color={colors.textSecondary}>
        {t('help.notice')}
      </AppText>
    </HeroScreen>
  );
}
