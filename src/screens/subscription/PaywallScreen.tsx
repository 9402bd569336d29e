import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { HeroScreen } from '../../components/layout/HeroScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { AppText } from '../../components/text/AppText';
import type { ProductId } from '../../domain/schemas/entitlement';
import { spacing } from '../../theme/layout';
import { PaywallFooter } from './PaywallFooter';
import { PremiumFeatureList } from './PremiumFeatureList';
import { ProductPicker } from './ProductPicker';
import { useFinishPaywall } from './useFinishPaywall';
import { useProducts } from './useProducts';

/** The approximate total height of the artwork, the title, the prices and the footer. */
const HEIGHT_WITHOUT_FEATURES = 580;

export function PaywallScreen() {
  const { t } = useTranslation();
  const windowHeight = useWindowDimensions().height;
  const [featuresHeight, setFeaturesHeight] = useState(0);
  const { productsState, reloadProducts } = useProducts();
  const [selectedId, setSelectedId] = useState<ProductId>();
  useFinishPaywall();

  const { status } = productsState;
  const products = status === 'loaded' ? productsState.products : [];
  const selectedProduct =
    products.find(({ id }) => id === selectedId) ?? products[0];
  // On a small phone or in a long translation, the features would push the prices out of view.
  const shouldShowPricesFirst =
    HEIGHT_WITHOUT_FEATURES + featuresHeight > windowHeight;
  const productPicker = (
    <ProductPicker
      productsState={productsState}
      selectedId={selectedProduct?.id}
      onSelect={setSelectedId}
    />
  );

  return (
    <HeroScreen
      subject="habituation"
      header={<ScreenHeader backIcon="close" />}
      footer={
        <PaywallFooter
          product={selectedProduct}
          hasLoadFailed={status === 'offline' || status === 'unreachable'}
          onReload={reloadProducts}
        />
      }
    >
      <AppText role="heading" variant="title" align="center">
        {t('paywall.title')}
      </AppText>
      {shouldShowPricesFirst && productPicker}
      <View
        style={styles.features}
        onLayout={event => setFeaturesHeight(event.nativeEvent.layout.height)}
      >
        <PremiumFeatureList />
      </View>
      {!shouldShowPricesFirst && productPicker}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  features: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
});
