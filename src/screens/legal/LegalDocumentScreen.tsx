import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconDisc } from '../../components/icons/IconDisc';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { AppText } from '../../components/text/AppText';
import type { StackScreenProps } from '../../navigation/routes';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { DOCUMENT_ICONS } from './LegalSettingsRow';

export function LegalDocumentScreen({
  navigation,
  route,
}: StackScreenProps<'LegalDocument'>) {
  const { t } = useTranslation();
  const { documentId } = route.params;
  const sections: Record<string, { title: string; body: string }> = t(
    `legal.${documentId}.sections`,
    { returnObjects: true },
  );

  return (
    <Screen header={<ScreenHeader title={t(`legal.${documentId}.title`)} />}>
      <Card style={styles.summary}>
        <IconDisc name={DOCUMENT_ICONS[documentId]} />
        <AppText weight="semiBold">{t(`legal.${documentId}.summary`)}</AppText>
      </Card>
      {Object.entries(sections).map(([sectionId, { title, body }]) => (
        <View key={sectionId} style={styles.section}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color={colors.textBody}>{body}</AppText>
        </View>
      ))}
      {documentId === 'disclaimer' && (
        <Button
          variant="secondary"
          icon="medkit-outline"
          label={t('doctorAdvice.title')}
          onPress={() => navigation.navigate('DoctorAdvice')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { backgroundColor: colors.primaryTint },
  section: { gap: spacing.xs, padding: spacing.xs },
});
