import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AmbienceId } from '../../domain/schemas/sound';
import { useVolume } from '../../hooks/playback/useVolume';
import { useIsLargeText } from '../../hooks/useBreakpoints';
import { sizes } from '../../theme/layout';
import { Thumbnail } from '../artwork/Thumbnail';
import { Row } from '../layout/Row';
import { VolumeSlider } from './VolumeSlider';

interface AmbienceSliderProps {
  id: AmbienceId;
  color?: string;
}

/** The volume of one ambience in the mix of the Sounds tab, beside its picture. */
export function AmbienceSlider({ id, color }: AmbienceSliderProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const volumeProps = useVolume('sounds', id);
  return (
    <Row>
      {!isLargeText && <Thumbnail subject={id} size={sizes.iconDisc} />}
      <View style={styles.slider}>
        <VolumeSlider
          {...volumeProps}
          label={t(`sound.ambienceName.${id}`)}
          color={color}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1 },
});
