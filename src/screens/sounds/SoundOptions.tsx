import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '../../components/layout/Columns';
import { HeadphoneHint } from '../../components/playback/HeadphoneHint';
import { AMBIENCE_ICONS } from '../../components/playback/layerIcons';
import { TimerSheet } from '../../components/playback/TimerSheet';
import type { Sound } from '../../domain/schemas/sound';
import { limitAmbienceVolume } from '../../domain/sound/soundVolume';
import { useIsCurrentOrigin } from '../../hooks/playback/usePlayback';
import { useSelectionControls } from '../../hooks/playback/useSelectionControls';
import { useSoundLabels } from '../../hooks/playback/useSoundLabels';
import { useAppData } from '../../hooks/useAppData';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { AmbienceSheet } from './AmbienceSheet';
import { BinauralSheet } from './BinauralSheet';
import { OptionTile } from './OptionTile';

type LayerName = 'ambience' | 'binaural';

/** The ambience, binaural and timer tiles, with their sheets. */
export function SoundOptions() {
  const { t } = useTranslation();
  const { getTimerLabel } = useSoundLabels();
  const { isPremium, requirePremium } = usePremiumGate();
  const { changeSound, changeTimer } = useSelectionControls('sounds');
  const { sound, timerMin } = useAppData(data => data.settings.editorSelection);
  const isActive = useIsCurrentOrigin('sounds');
  const { ambience, binaural } = sound;
  const [sheetName, setSheetName] = useState<LayerName | 'timer' | null>(null);

  function closeSheet() {
    setSheetName(null);
  }

  // After a lapse, a layer that is already on can still be turned down or off.
  function openLayerSheet(layerName: LayerName) {
    if (sound[layerName] === 'none') {
      requirePremium(() => setSheetName(layerName));
    } else {
      setSheetName(layerName);
    }
  }

  function selectLayer<Name extends LayerName>(
    layerName: Name,
    value: Sound[Name],
  ) {
    const applyChange = () =>
      changeSound({
        [layerName]: value,
        ambienceVolume: limitAmbienceVolume(sound),
      });
    if (isPremium || value === 'none') {
      applyChange();
    } else if (value !== sound[layerName]) {
      closeSheet();
      requirePremium(applyChange);
    }
  }

  return (
    <>
      <Columns>
        <OptionTile
          icon={AMBIENCE_ICONS[ambience]}
          label={t('sounds.ambience')}
          value={
            ambience === 'none' ? null : t(`sound.ambienceName.${ambience}`)
          }
          isLocked={!isPremium}
          onPress={() => openLayerSheet('ambience')}
        />
        <OptionTile
          icon="headset-outline"
          label={t('sounds.binaural')}
          value={
            binaural === 'none' ? null : t(`sound.binauralName.${binaural}`)
          }
          isLocked={!isPremium}
          onPress={() => openLayerSheet('binaural')}
        />
        <OptionTile
          icon="timer-outline"
          label={t('player.timer.title')}
          value={getTimerLabel(timerMin)}
          onPress={() => setSheetName('timer')}
        />
      </Columns>
      {binaural !== 'none' && <HeadphoneHint />}
      <AmbienceSheet
        isVisible={sheetName === 'ambience'}
        ambience={ambience}
        onSelect={value => selectLayer('ambience', value)}
        onDismiss={closeSheet}
      />
      <BinauralSheet
        isVisible={sheetName === 'binaural'}
        binaural={binaural}
        onSelect={value => selectLayer('binaural', value)}
        onDismiss={closeSheet}
      />
      <TimerSheet
        isVisible={sheetName === 'timer'}
        timerMin={timerMin}
        isActive={isActive}
        onSelect={changeTimer}
        onDismiss={closeSheet}
      />
    </>
  );
}
