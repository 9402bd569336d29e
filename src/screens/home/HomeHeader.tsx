import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { SottoMark } from '../../components/icons/SottoMark';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { getDayPeriod } from '../../domain/dayPeriod';
import { useIsLargeText } from '../../hooks/useBreakpoints';
import { useClockValue } from '../../hooks/useClockValue';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { HelpButton } from '../help';

const MARK_WIDTH = 40;
/** About the width of the Help button, which keeps the greeting centered. */
const MORE_BUTTON_WIDTH = 64;

export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const dayPeriod = useClockValue(getDayPeriod);
  const greeting = (
    <AppText
      role="heading"
      variant="section"
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {t(`home.greeting.${dayPeriod}`)}
    </AppText>
  );
  return (
    <>
      <Row gap={spacing.xs}>
        <HelpButton />
        <View style={styles.center}>
          <Row justify="center">
            <SottoMark width={MARK_WIDTH} color={colors.accent} />
          </Row>
          {!isLargeText && greeting}
        </View>
        <View style={styles.moreButton}>
          <IconButton
            icon="ellipsis-horizontal"
            label={t('more.title')}
            onPress={() => navigation.navigate('More')}
          />
        </View>
      </Row>
      {isLargeText && greeting}
    </>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1 },
  moreButton: { alignItems: 'flex-end', width: MORE_BUTTON_WIDTH },
});
