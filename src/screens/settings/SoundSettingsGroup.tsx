import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { VolumeCapDialog } from '../../components/playback/VolumeCapDialog';
import { SettingsGroup } from '../../components/rows/SettingsGroup';
import { SettingsRow } from '../../components/rows/SettingsRow';
import { VOLUME_CAP } from '../../domain/sound/volume';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useLocale';
import {
  setVolumeCapEnabled,
  updateSettings,
} from '../../state/settingsActions';

export function SoundSettingsGroup() {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { isVolumeCapEnabled, shouldMixWithOtherAudio } = useAppData(
    data => data.settings,
  );
  const runUpdateSettings = useAction(updateSettings);
  const runSetVolumeCapEnabled = useAction(setVolumeCapEnabled);
  const [isWarningVisible, setIsWarningVisible] = useState(false);

  function toggleVolumeCap() {
    if (isVolumeCapEnabled) {
      setIsWarningVisible(true);
    } else {
      runSetVolumeCapEnabled(true);
    }
  }

  return (
    <>
      <SettingsGroup title={t('settings.sound')}>
        <SettingsRow
          icon="volume-medium-outline"
          label={t('settings.volumeCap')}
          description={t('settings.volumeCapDescription', {
            cap: formatPercent(VOLUME_CAP),
          })}
          isChecked={isVolumeCapEnabled}
          onPress={toggleVolumeCap}
        />
        <SettingsRow
          icon="layers-outline"
          label={t('settings.mixAudio')}
          description={t('settings.mixAudioDescription')}
          isChecked={shouldMixWithOtherAudio}
          onPress={() =>
            runUpdateSettings({
              shouldMixWithOtherAudio: !shouldMixWithOtherAudio,
            })
          }
        />
      </SettingsGroup>
      <VolumeCapDialog
        isVisible={isWarningVisible}
        onDismiss={() => setIsWarningVisible(false)}
      />
    </>
  );
}
