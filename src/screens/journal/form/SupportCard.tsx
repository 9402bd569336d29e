import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { AppText } from '../../../components/text/AppText';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';

/** Offers help without an alert, a warning color or an announcement. */
export function SupportCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <AppText align="center" color={colors.textBody}>
        {t('journal.support')}
      </AppText>
      <Button
        variant="secondary"
        icon="heart-outline"
        label={t('talk.title')}
        onPress={() => navigation.navigate('TalkToSomeone')}
      />
      <Button
        variant="text"
        label={t('journal.seeAdvice')}
        onPress={() => navigation.navigate('DoctorAdvice')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingBottom: spacing.sm,
    backgroundColor: colors.primaryTint,
  },
});
