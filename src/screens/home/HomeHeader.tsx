import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { SottoMark } from '../../components/icons/SottoMark';
import { PageTitle } from '../../components/text/PageTitle';
import { getDayPeriod } from '../../domain/dayPeriod';
import { useClockValue } from '../../hooks/useClockValue';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';

const MARK_WIDTH = 48;

export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dayPeriod = useClockValue(getDayPeriod);
  return (
    <View>
      <View style={styles.mark}>
        <SottoMark width={MARK_WIDTH} color={colors.accent} />
      </View>
      <PageTitle
        title={t(`home.greeting.${dayPeriod}`)}
        subtitle={t('home.subtitle')}
      />
      <View style={styles.moreButton}>
        <IconButton
          icon="ellipsis-horizontal"
          label={t('more.title')}
          onPress={() => navigation.navigate('More')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', paddingTop: spacing.sm },
  moreButton: { position: 'absolute', top: 0, end: 0 },
});
