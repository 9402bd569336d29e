import { useTranslation } from 'react-i18next';
import { FilterCard } from '../../components/playback/FilterCard';
import { VolumeSlider } from '../../components/playback/VolumeSlider';
import { useAppData } from '../../hooks/useAppData';
import { spacing } from '../../theme/layout';
import { useMusicPlayer } from './useMusicPlayer';

export function MusicFilterCard({ centerHz }: { centerHz: number }) {
  const { t } = useTranslation();
  const settings = useAppData(data => data.settings);
  const { previewSettings, saveSettings } = useMusicPlayer();
  return (
    <FilterCard
      spectrum={{
        noiseType: 'notched',
        centerHz,
        notchWidthOct: settings.musicNotchWidthOct,
      }}
      gap={spacing.sm}
      onWidthCommit={musicNotchWidthOct => saveSettings({ musicNotchWidthOct })}
    >
      <VolumeSlider
        label={t('common.volume')}
        value={settings.musicVolume}
        onChange={musicVolume => previewSettings({ musicVolume })}
        onCommit={musicVolume => saveSettings({ musicVolume })}
      />
    </FilterCard>
  );
}
