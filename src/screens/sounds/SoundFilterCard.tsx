import { useTranslation } from 'react-i18next';
import { FilterCard } from '../../components/FilterCard';
import { VolumeSlider } from '../../components/VolumeSlider';
import { useAppData } from '../../hooks/useAppData';
import { useSelectionControls } from '../../hooks/useSelectionControls';
import { spacing } from '../../theme/layout';

export function SoundFilterCard() {
  const { t } = useTranslation();
  const { changeSound, getVolumeHandlers } = useSelectionControls('sounds');
  const sound = useAppData(data => data.settings.editorSelection.sound);
  return (
    <FilterCard
      spectrum={sound}
      gap={spacing.xs}
      onWidthCommit={notchWidthOct => changeSound({ notchWidthOct })}
    >
      <VolumeSlider
        {...getVolumeHandlers('volume')}
        label={t('common.volume')}
        value={sound.volume}
      />
    </FilterCard>
  );
}
