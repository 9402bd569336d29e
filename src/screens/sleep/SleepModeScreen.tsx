import { Screen } from '../../components/layout/Screen';
import { TouchDelay } from '../../components/layout/TouchDelay';
import { VolumeControl } from '../../components/playback/VolumeControl';
import { chooseSleepSound } from '../../domain/relief/sleepSound';
import {
  useIsCurrentOrigin,
  useIsPlaying,
} from '../../hooks/playback/usePlayback';
import { useAppData } from '../../hooks/useAppData';
import { useIsShortScreen } from '../../hooks/useBreakpoints';
import { PaletteContext } from '../../hooks/usePalette';
import { SleepButtons } from './SleepButtons';
import { SleepHeader } from './SleepHeader';
import { SleepRing } from './SleepRing';
import { SleepSoundButton } from './SleepSoundButton';
import { SleepTimerChoices } from './SleepTimerChoices';

/** Stays open when the sound ends, so that a bright screen never appears by itself. */
export function SleepModeScreen() {
  const isActive = useIsCurrentOrigin('sleep');
  const isPlaying = useIsPlaying('sleep');
  const isShortScreen = useIsShortScreen();
  const hasSound = useAppData(data => chooseSleepSound(data) !== null);
  return (
    <PaletteContext value="sleep">
      <Screen
        footer={
          <>
            <SleepButtons isActive={isActive} hasSound={hasSound} />
            {/* Play and Stop replace each other under the finger. */}
            <TouchDelay key={`${isActive}-${isPlaying}`} />
          </>
        }
      >
        <SleepHeader />
        <SleepSoundButton />
        <SleepRing isActive={isActive} hasSound={hasSound} />
        {/* Where only one of them fits, the volume stays in view. */}
        {!isShortScreen && <SleepTimerChoices />}
        <VolumeControl origin="sleep" />
        {isShortScreen && <SleepTimerChoices />}
      </Screen>
    </PaletteContext>
  );
}
