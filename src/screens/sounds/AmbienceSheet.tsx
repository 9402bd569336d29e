import { useTranslation } from 'react-i18next';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import {
  RadioGroup,
  type RadioOption,
} from '../../components/controls/RadioGroup';
import { Card } from '../../components/layout/Card';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import type { OverlayControlProps } from '../../components/overlays/Overlay';
import { VolumeSlider } from '../../components/playback/VolumeSlider';
import { AMBIENCE_TYPES, type AmbienceType } from '../../domain/schemas/sound';
import type { LayerId } from '../../domain/sound/layers';
import { useVolume } from '../../hooks/playback/useVolume';
import { sizes } from '../../theme/layout';
import { LayerSheetFooter } from './LayerSheetFooter';

function AmbienceVolumeCard({ layerId }: { layerId: LayerId }) {
  const { t } = useTranslation();
  const volumeProps = useVolume('sounds', layerId);
  return (
    <Card>
      <VolumeSlider {...volumeProps} label={t('sounds.ambienceVolume')} />
    </Card>
  );
}

interface AmbienceSheetProps extends OverlayControlProps {
  ambience: AmbienceType;
  onSelect(ambience: AmbienceType): void;
}

export function AmbienceSheet({
  ambience,
  onSelect,
  ...overlayProps
}: AmbienceSheetProps) {
  const { t } = useTranslation();

  function createOption(value: AmbienceType): RadioOption<AmbienceType> {
    if (value === 'none') {
      return { value, title: t('common.off'), icon: 'close' };
    }
    return {
      value,
      title: t(`sound.ambienceName.${value}`),
      leading: <Thumbnail isRound subject={value} size={sizes.iconDisc} />,
    };
  }

  return (
    <BottomSheet
      {...overlayProps}
      title={t('sounds.ambience')}
      footer={<LayerSheetFooter onDone={overlayProps.onDismiss} />}
    >
      <RadioGroup
        label={t('sounds.ambience')}
        options={AMBIENCE_TYPES.map(createOption)}
        selectedValue={ambience}
        onSelect={onSelect}
      />
      {ambience !== 'none' && <AmbienceVolumeCard layerId={ambience} />}
    </BottomSheet>
  );
}
