import { useTranslation } from 'react-i18next';
import { FilterCard } from '../../components/playback/FilterCard';
import { VolumeSlider } from '../../components/playback/VolumeSlider';
import { useVolume } from '../../hooks/playback/useVolume';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useAppData';
import { updateSettings } from '../../state/settingsActions';
import { spacing } from '../../theme/layout';

export function MusicFilterCard({ centerHz }: { centerHz: number }) {
  const { t } = useTranslation();
  const settings = useAppData(data => data.settings);
  const runUpdateSettings = useAction(updateSettings);
  const volumeProps = useVolume('music');
  return (
    <FilterCard
      spectrum={{
        noiseType: 'notched',
        centerHz,
        notchWidthOct: settings.musicNotchWidthOct,
      }}
      gap={spacing.sm}
      onWidthCommit={musicNotchWidthOct =>
        runUpdateSettings({ musicNotchWidthOct })
      }
    >
      <VolumeSlider {...volumeProps} label={t('common.volume')} />
    </FilterCard>
  );
}
