import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DisclosureIcon } from '../../components/icons/DisclosureIcon';
import { Icon } from '../../components/icons/Icon';
import { PressableCard } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';

/** Links to the doctor advice without an alert, a warning color or an announcement. */
export function SupportLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PressableCard
      role="button"
      style={styles.card}
      onPress={() => navigation.navigate('DoctorAdvice')}
    >
      <Row>
        <Icon name="heart-outline" />
        <AppText
          variant="label"
          weight="regular"
          color={colors.textBody}
          style={styles.text}
        >
          {t('journal.support')}
        </AppText>
        <DisclosureIcon />
      </Row>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, backgroundColor: colors.primaryTint },
  text: { flex: 1 },
});
