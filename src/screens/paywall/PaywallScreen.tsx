import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { HeroScreen } from '../../components/HeroScreen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Spinner } from '../../components/Spinner';
import type { ProductId } from '../../domain/schemas/entitlement';
import { colors } from '../../theme/colors';
import { iconSizes, sizes, spacing } from '../../theme/layout';
import { PaywallFooter } from './PaywallFooter';
import { PremiumFeatureList } from './PremiumFeatureList';
import { ProductOption } from './ProductOption';
import { useFinishPaywall } from './useFinishPaywall';
import { useProducts } from './useProducts';

export function PaywallScreen() {
  const { t } = useTranslation();
  const { status, products, reloadProducts } = useProducts();
  const [selectedId, setSelectedId] = useState<ProductId>();
  const selectedProduct =
    products.find(({ id }) => id === selectedId) ?? products[0];
  useFinishPaywall();

  return (
    <HeroScreen
      subject="relief"
      header={<ScreenHeader backIcon="close" />}
      footer={
        <PaywallFooter
          product={selectedProduct}
          loadFailure={
            status === 'offline' || status === 'unreachable' ? status : null
          }
          onReload={reloadProducts}
        />
      }
    >
      <AppText role="heading" variant="title" align="center">
        {t('paywall.title')}
      </AppText>
      <View style={styles.features}>
        <PremiumFeatureList />
      </View>
      {status === 'loading' && (
        <View style={styles.loading}>
          <Spinner size={iconSizes.lg} color={colors.accent} />
        </View>
      )}
      {status === 'loaded' && (
        <View
          role="radiogroup"
          aria-label={t('paywall.billingPeriod')}
          style={styles.products}
        >
          {products.map(product => (
            <ProductOption
              key={product.id}
              product={product}
              isSelected={product === selectedProduct}
              onSelect={() => setSelectedId(product.id)}
            />
          ))}
        </View>
      )}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  features: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  loading: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.thumbnail,
  },
  products: { gap: spacing.md },
});
