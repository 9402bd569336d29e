import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { sizes, spacing } from '../../theme/layout';

const DOCUMENT_IDS = ['terms', 'privacy'] as const;

interface PaywallLinksProps {
  isRestoring: boolean;
  onRestore(): void;
}

export function PaywallLinks({ isRestoring, onRestore }: PaywallLinksProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      <Button
        variant="text"
        label={t('paywall.restore')}
        isLoading={isRestoring}
        style={styles.link}
        onPress={onRestore}
      />
      {DOCUMENT_IDS.map(documentId => (
        <Button
          key={documentId}
          variant="text"
          label={t(`paywall.${documentId}`)}
          style={styles.link}
          onPress={() => navigation.navigate('LegalDocument', { documentId })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: spacing.xs,
    marginVertical: -spacing.sm,
  },
  link: { minWidth: sizes.touchTarget, maxWidth: '100%' },
});
