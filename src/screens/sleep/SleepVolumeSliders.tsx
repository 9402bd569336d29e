import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/icons/Icon';
import { Row } from '../../components/layout/Row';
import { AMBIENCE_ICONS } from '../../components/playback/layerIcons';
import { VolumeSlider } from '../../components/playback/VolumeSlider';
import { useSelectionControls } from '../../hooks/playback/useSelectionControls';
import { useAppData } from '../../hooks/useAppData';
import type { VolumeField } from '../../playback/sourceVolume';
import { sleepColors } from '../../theme/colors';
import { spacing } from '../../theme/layout';

export function SleepVolumeSliders() {
  const { t } = useTranslation();
  const ambience = useAppData(
    data => data.settings.sleepSelection.sound.ambience,
  );
  return (
    <View>
      <VolumeRow field="volume" label={t('common.volume')} icon="volume-low" />
      {ambience !== 'none' && (
        <VolumeRow
          field="ambienceVolume"
          label={t(`sound.ambienceName.${ambience}`)}
          icon={AMBIENCE_ICONS[ambience]}
        />
      )}
    </View>
  );
}

interface VolumeRowProps {
  field: VolumeField;
  label: string;
  icon: IconName;
}

function VolumeRow({ field, label, icon }: VolumeRowProps) {
  const { getVolumeHandlers } = useSelectionControls('sleep');
  const volume = useAppData(data => data.settings.sleepSelection.sound[field]);
  return (
    <Row isAlwaysLtr gap={spacing.sm}>
      <Icon name={icon} color={sleepColors.textSecondary} />
      <View style={styles.slider}>
        <VolumeSlider
          {...getVolumeHandlers(field)}
          isLabelHidden
          label={label}
          value={volume}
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
