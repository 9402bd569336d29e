import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Artwork } from '../../components/artwork/Artwork';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { SottoMark } from '../../components/SottoMark';
import type { StackScreenProps } from '../../navigation/routes';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { RestoreBackupButton } from '../data/RestoreBackupButton';
import { LanguageButton } from '../language/LanguageButton';

const MARK_WIDTH = 68;

export function WelcomeScreen({ navigation }: StackScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  return (
    <Screen
      background={<Artwork subject="relief" composition="fullScreen" />}
      header={
        <View style={styles.header}>
          <LanguageButton />
        </View>
      }
      footer={
        <>
          <Button
            label={t('welcome.start')}
            onPress={() => navigation.navigate('Intake')}
          />
          <RestoreBackupButton />
        </>
      }
    >
      <View style={styles.brand}>
        <SottoMark width={MARK_WIDTH} color={colors.textPrimary} />
        <AppText role="heading" variant="display" language="en">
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'flex-end',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  // The top padding keeps the text below the sun on a short screen.
  brand: {
    alignItems: 'center',
    marginTop: 'auto',
    paddingTop: '32%',
    paddingBottom: spacing.sm,
  },
  notice: {
    flexDirection: 'row',
    paddingVertical: spacing.md,
    backgroundColor: colors.scrim,
  },
  noticeText: { flex: 1 },
});
