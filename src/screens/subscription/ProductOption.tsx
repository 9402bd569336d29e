import { monthsInYear } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RadioIcon } from '../../components/controls/RadioIcon';
import { PressableCard } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { RowText } from '../../components/rows/RowText';
import { AppText } from '../../components/text/AppText';
import { BILLING_PERIODS } from '../../domain/entitlement';
import { useIsLargeText } from '../../hooks/useBreakpoints';
import { useFormatters } from '../../hooks/useLocale';
import type { Product } from '../../services/BillingService';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';

interface ProductOptionProps {
  product: Product;
  isSelected: boolean;
  onSelect(): void;
}

export function ProductOption({
  product,
  isSelected,
  onSelect,
}: ProductOptionProps) {
  const { t } = useTranslation();
  const { formatNumber, isolateText } = useFormatters();
  const isLargeText = useIsLargeText();
  const period = BILLING_PERIODS[product.id];
  const monthlyPrice = formatNumber(product.price / monthsInYear, {
    style: 'currency',
    currency: product.currencyCode,
  });
  const subtitle =
    period === 'annual'
      ? t('paywall.monthlyEquivalent', { price: isolateText(monthlyPrice) })
      : undefined;

  const billedPrice = (
    <View style={styles.price}>
      <AppText variant="section">{isolateText(product.displayPrice)}</AppText>
      <AppText variant="caption" color={colors.textSecondary}>
        {t(`paywall.${period}.period`)}
      </AppText>
    </View>
  );

  return (
    <PressableCard
      role="radio"
      aria-checked={isSelected}
      isActive={isSelected}
      style={styles.card}
      onPress={onSelect}
    >
      <Row>
        <RadioIcon isSelected={isSelected} />
        <RowText title={t(`paywall.${period}.name`)} subtitle={subtitle} />
        {!isLargeText && billedPrice}
      </Row>
      {isLargeText && billedPrice}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.sm + spacing.xxs },
  price: { alignItems: 'flex-end' },
});
