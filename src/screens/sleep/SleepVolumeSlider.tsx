import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/icons/Icon';
import { Row } from '../../components/layout/Row';
import { VolumeSlider } from '../../components/playback/VolumeSlider';
import { useVolume } from '../../hooks/playback/useVolume';
import { sleepColors } from '../../theme/colors';
import { spacing } from '../../theme/layout';

export function SleepVolumeSlider() {
  const { t } = useTranslation();
  const volumeProps = useVolume('sleep');
  return (
    <Row isAlwaysLtr gap={spacing.sm}>
      <Icon name="volume-low" color={sleepColors.textSecondary} />
      <View style={styles.slider}>
        <VolumeSlider
          {...volumeProps}
          isLabelHidden
          label={t('common.volume')}
          palette="sleep"
          color={sleepColors.textSecondary}
        />
      </View>
      <Icon name="volume-high" color={sleepColors.textSecondary} />
    </Row>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1 },
});
