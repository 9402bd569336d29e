import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { AppText } from '../../components/text/AppText';
import type { ProductId } from '../../domain/schemas/entitlement';
import { colors } from '../../theme/colors';
import { PaywallFooter } from './PaywallFooter';
import { PremiumFeatureList } from './PremiumFeatureList';
import { PremiumShowcase } from './PremiumShowcase';
import { ProductPicker } from './ProductPicker';
import { useFinishPaywall } from './useFinishPaywall';
import { useProducts } from './useProducts';

/** The approximate total height of the title, the first price and the footer. */
const HEIGHT_WITHOUT_SHOWCASE = 420;

export function PaywallScreen() {
  const { t } = useTranslation();
  const windowHeight = useWindowDimensions().height;
  const [showcaseHeight, setShowcaseHeight] = useState(0);
  const { productsState, reloadProducts } = useProducts();
  const [selectedId, setSelectedId] = useState<ProductId>();
  useFinishPaywall();

  const { status } = productsState;
  const products = status === 'loaded' ? productsState.products : [];
  const selectedProduct =
    products.find(({ id }) => id === selectedId) ?? products[0];
  // On a small phone or in a long translation, the showcase would push the prices out of view.
  const shouldShowPricesFirst =
    HEIGHT_WITHOUT_SHOWCASE + showcaseHeight > windowHeight;
  const productPicker = (
    <ProductPicker
      productsState={productsState}
      selectedId={selectedProduct?.id}
      onSelect={setSelectedId}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          backIcon="close"
          center={
            <AppText role="heading" variant="section" align="center">
              {t('paywall.title')}
            </AppText>
          }
        />
      }
      footer={
        <PaywallFooter
          product={selectedProduct}
          hasLoadFailed={status === 'offline' || status === 'unreachable'}
          onReload={reloadProducts}
        />
      }
    >
      {shouldShowPricesFirst && productPicker}
      <AppText align="center" color={colors.textBody}>
        {t('paywall.subtitle')}
      </AppText>
      <PremiumShowcase
        onLayout={event => setShowcaseHeight(event.nativeEvent.layout.height)}
      />
      {!shouldShowPricesFirst && productPicker}
      <PremiumFeatureList />
    </Screen>
  );
}
