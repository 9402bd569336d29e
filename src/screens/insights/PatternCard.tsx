import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RatingBar } from '../../components/charts/RatingBar';
import { Icon } from '../../components/icons/Icon';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import {
  getDistressDifference,
  type Pattern,
} from '../../domain/insights/patterns';
import { useFormatters } from '../../hooks/useLocale';
import { getPatternTitle } from '../../i18n/insightLabels';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';

const FACTOR_ICONS = {
  poorSleep: 'moon',
  highStress: 'flash',
  listening: 'headset',
  loudPlace: 'volume-high',
  caffeine: 'cafe',
  alcohol: 'wine',
  unwell: 'thermometer',
  exercise: 'bicycle',
  jawOrNeck: 'body',
  customTag: 'pricetag',
} as const;

const GROUP_NAMES = ['withFactor', 'withoutFactor'] as const;

export function PatternCard({ pattern }: { pattern: Pattern }) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const { factor } = pattern;
  const higherGroupName =
    getDistressDifference(pattern) > 0 ? 'withFactor' : 'withoutFactor';

  function renderGroup(groupName: (typeof GROUP_NAMES)[number]) {
    const { dayCount, meanDistress } = pattern[groupName];
    return (
      <View key={groupName} style={styles.group}>
        <Row>
          <AppText
            variant="label"
            weight="regular"
            color={colors.textSecondary}
            style={styles.text}
          >
            {t(`insights.pattern.${groupName}`, {
              days: t('units.days', { count: dayCount }),
            })}
          </AppText>
          <AppText variant="label">{formatDecimal(meanDistress)}</AppText>
        </Row>
        <RatingBar
          rating={meanDistress}
          color={
            groupName === higherGroupName ? colors.warning : colors.success
          }
        />
      </View>
    );
  }

  return (
    <Card accessible style={styles.card}>
      <Row>
        <Icon
          name={FACTOR_ICONS[factor.kind === 'tag' ? factor.tag : factor.kind]}
        />
        <AppText variant="heading" style={styles.text}>
          {getPatternTitle(t, pattern)}
        </AppText>
      </Row>
      {GROUP_NAMES.map(renderGroup)}
      <AppText variant="caption" color={colors.textSecondary}>
        {t('insights.pattern.note')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm + spacing.xxs },
  group: { gap: spacing.xs },
  text: { flex: 1 },
});
