import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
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
    <Row gap={0} justify="center" style={styles.links}>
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
    </Row>
  );
}

const styles = StyleSheet.create({
  links: {
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.sm,
  },
  link: { minWidth: sizes.touchTarget, maxWidth: '100%' },
});
