import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/feedback/Notice';
import { Spinner } from '../../components/feedback/Spinner';
import type { ProductId } from '../../domain/schemas/entitlement';
import { colors } from '../../theme/colors';
import { iconSizes, sizes, spacing } from '../../theme/layout';
import { ProductOption } from './ProductOption';
import type { ProductsState } from './useProducts';

interface ProductPickerProps {
  productsState: ProductsState;
  selectedId: ProductId | undefined;
  onSelect(productId: ProductId): void;
}

export function ProductPicker({
  productsState,
  selectedId,
  onSelect,
}: ProductPickerProps) {
  const { t } = useTranslation();
  switch (productsState.status) {
    case 'loading':
      return (
        <View style={styles.loading}>
          <Spinner size={iconSizes.lg} color={colors.accent} />
        </View>
      );
    case 'offline':
    case 'unreachable':
      return (
        <Notice
          variant="warning"
          icon="cloud-offline-outline"
          title={t(`paywall.notice.${productsState.status}.title`)}
          message={t(`paywall.notice.${productsState.status}.message`)}
        />
      );
    case 'loaded':
      return (
        <View
          role="radiogroup"
          aria-label={t('paywall.billingPeriod')}
          style={styles.options}
        >
          {productsState.products.map(product => (
            <ProductOption
              key={product.id}
              product={product}
              isSelected={product.id === selectedId}
              onSelect={() => onSelect(product.id)}
            />
          ))}
        </View>
      );
  }
}

const styles = StyleSheet.create({
  // Reserves about the height of two options.
  loading: {
    justifyContent: 'center',
    height: 2 * (sizes.thumbnail + spacing.md),
  },
  options: { gap: spacing.md },
});
