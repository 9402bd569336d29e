import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LayerId } from '../../domain/sound/layers';
import { useVolume } from '../../hooks/playback/useVolume';
import { useAppData } from '../../hooks/useAppData';
import { useIsLargeText } from '../../hooks/useBreakpoints';
import { sizes } from '../../theme/layout';
import { Thumbnail } from '../artwork/Thumbnail';
import { IconDisc } from '../icons/IconDisc';
import { Row } from '../layout/Row';
import { VolumeSlider } from './VolumeSlider';

/** The picture and the volume of one layer of the Sounds tab's mix. */
export function LayerSlider({ layerId }: { layerId: LayerId }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const volumeProps = useVolume('sounds', layerId);

  function getLabel(): string {
    switch (layerId) {
      case 'noise':
        return t('player.noise');
      case 'binaural':
        return t('sound.binauralBeats');
      default:
        return t(`sound.ambienceName.${layerId}`);
    }
  }

  return (
    <Row>
      {!isLargeText && <LayerThumbnail layerId={layerId} />}
      <View style={styles.slider}>
        <VolumeSlider {...volumeProps} label={getLabel()} />
      </View>
    </Row>
  );
}

function LayerThumbnail({ layerId }: { layerId: LayerId }) {
  const noiseType = useAppData(
    data => data.settings.editorSelection.sound.noiseType,
  );
  return layerId === 'binaural' ? (
    <IconDisc name="headset-outline" />
  ) : (
    <Thumbnail
      subject={layerId === 'noise' ? noiseType : layerId}
      size={sizes.iconDisc}
    />
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1 },
});
