import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionTile } from '../../components/controls/OptionTile';
import { Columns } from '../../components/layout/Columns';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { TimerSheet } from '../../components/playback/TimerSheet';
import { VolumeControl } from '../../components/playback/VolumeControl';
import {
  useIsCurrentOrigin,
  usePlaybackState,
} from '../../hooks/playback/usePlayback';
import { useSoundLabels } from '../../hooks/playback/useSoundLabels';
import { useVolume } from '../../hooks/playback/useVolume';
import { useVolumeFormatter } from '../../hooks/playback/useVolumeFormatter';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useAppData';
import { changeTimer } from '../../playback/soundActions';
import { NotchSheet } from './NotchSheet';
import { useMusicNotch } from './useMusicNotch';

type SheetName = 'volume' | 'notch' | 'timer';

/** The Volume, Notch and Timer tiles with their sheets. */
export function MusicOptions() {
  const { t } = useTranslation();
  const { getTimerLabel } = useSoundLabels();
  const formatVolume = useVolumeFormatter();
  const { widthText } = useMusicNotch();
  const { value: volume } = useVolume('music');
  const isActive = useIsCurrentOrigin('music');
  const storedTimerMin = useAppData(data => data.settings.musicTimerMin);
  const timerMin = usePlaybackState(({ request }) =>
    request?.origin === 'music' ? request.timerMin : storedTimerMin,
  );
  const runChangeTimer = useAction(changeTimer);
  const [openSheetName, setOpenSheetName] = useState<SheetName | null>(null);

  function getSheetProps(sheetName: SheetName) {
    return {
      isVisible: openSheetName === sheetName,
      onDismiss: () => setOpenSheetName(null),
    };
  }

  return (
    <>
      <Columns>
        <OptionTile
          icon="volume-medium-outline"
          label={t('common.volume')}
          value={formatVolume(volume)}
          onPress={() => setOpenSheetName('volume')}
        />
        <OptionTile
          icon="options-outline"
          label={t('music.notch.title')}
          value={widthText}
          onPress={() => setOpenSheetName('notch')}
        />
        <OptionTile
          icon="timer-outline"
          label={t('player.timer.title')}
          value={getTimerLabel(timerMin)}
          onPress={() => setOpenSheetName('timer')}
        />
      </Columns>
      <BottomSheet {...getSheetProps('volume')} title={t('music.volume')}>
        <VolumeControl origin="music" />
      </BottomSheet>
      <NotchSheet {...getSheetProps('notch')} />
      <TimerSheet
        {...getSheetProps('timer')}
        timerMin={timerMin}
        isActive={isActive}
        onSelect={selectedMin => runChangeTimer('music', selectedMin)}
      />
    </>
  );
}
