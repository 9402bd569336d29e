import { useTranslation } from 'react-i18next';
import { FilterCard } from '../../components/playback/FilterCard';
import { VolumeSlider } from '../../components/playback/VolumeSlider';
import { useSelectionControls } from '../../hooks/playback/useSelectionControls';
import { useVolume } from '../../hooks/playback/useVolume';
import { useAppData } from '../../hooks/useAppData';
import { spacing } from '../../theme/layout';

export function SoundFilterCard() {
  const { t } = useTranslation();
  const { changeSound } = useSelectionControls('sounds');
  const volumeProps = useVolume('sounds');
  const sound = useAppData(data => data.settings.editorSelection.sound);
  return (
    <FilterCard
      spectrum={sound}
      gap={spacing.xs}
      onWidthCommit={notchWidthOct => changeSound({ notchWidthOct })}
    >
      <VolumeSlider {...volumeProps} label={t('common.volume')} />
    </FilterCard>
  );
}
