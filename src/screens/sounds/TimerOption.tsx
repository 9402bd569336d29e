import { useTranslation } from 'react-i18next';
import { OptionTile } from '../../components/controls/OptionTile';
import { TimerSheet } from '../../components/playback/TimerSheet';
import { useIsCurrentOrigin } from '../../hooks/playback/usePlayback';
import { useSelectionControls } from '../../hooks/playback/useSelectionControls';
import { useSoundLabels } from '../../hooks/playback/useSoundLabels';
import { useAppData } from '../../hooks/useAppData';
import { useSheet } from './useSheet';

export function TimerOption() {
  const { t } = useTranslation();
  const { getTimerLabel } = useSoundLabels();
  const { changeTimer } = useSelectionControls('sounds');
  const timerMin = useAppData(data => data.settings.editorSelection.timerMin);
  const isActive = useIsCurrentOrigin('sounds');
  const { openSheet, sheetProps } = useSheet();
  return (
    <>
      <OptionTile
        icon="timer-outline"
        label={t('sounds.timer')}
        value={getTimerLabel(timerMin)}
        onPress={openSheet}
      />
      <TimerSheet
        {...sheetProps}
        timerMin={timerMin}
        isActive={isActive}
        onSelect={changeTimer}
      />
    </>
  );
}
