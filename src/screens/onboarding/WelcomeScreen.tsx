import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Artwork } from '../../components/artwork/Artwork';
import { Button } from '../../components/controls/Button';
import { Icon } from '../../components/icons/Icon';
import { SottoMark } from '../../components/icons/SottoMark';
import { Card } from '../../components/layout/Card';
import { HeroScreen } from '../../components/layout/HeroScreen';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/text/AppText';
import { useIsShortScreen } from '../../hooks/useBreakpoints';
import type { StackScreenProps } from '../../navigation/routes';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { RestoreBackupButton } from '../backup';
import { HelpButton, StopHelpSoundButton } from '../help';
import { LanguageButton } from '../language';

const MARK_WIDTH = 68;

export function WelcomeScreen({ navigation }: StackScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();

  const header = (
    <View style={styles.header}>
      <HelpButton isOverArtwork />
      <LanguageButton />
    </View>
  );
  const footer = (
    <>
      <StopHelpSoundButton />
      <Button
        label={t('welcome.start')}
        onPress={() => navigation.navigate('Intake')}
      />
      <RestoreBackupButton />
    </>
  );

  // On a short screen, the text would lie over the sun of the full-screen artwork.
  return isShortScreen ? (
    <HeroScreen subject="habituation" header={header} footer={footer}>
      <Introduction />
    </HeroScreen>
  ) : (
    <Screen
      background={<Artwork subject="habituation" composition="fullScreen" />}
      header={header}
      footer={footer}
    >
      <View style={styles.mark}>
        <SottoMark width={MARK_WIDTH} color={colors.textPrimary} />
      </View>
      <Introduction />
    </Screen>
  );
}

function Introduction() {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.brand}>
        <AppText role="heading" variant="display" align="center">
          {t('common.appName')}
        </AppText>
        <AppText align="center">{t('welcome.tagline')}</AppText>
      </View>
      <Card style={styles.notice}>
        <Icon name="information-circle-outline" />
        <AppText
          variant="label"
          weight="regular"
          color={colors.textBody}
          style={styles.noticeText}
        >
          {t('welcome.notice')}
        </AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  mark: { alignItems: 'center', marginTop: 'auto', marginBottom: -spacing.md },
  brand: { paddingBottom: spacing.xs },
  notice: { flexDirection: 'row', paddingVertical: spacing.md },
  noticeText: { flex: 1 },
});
