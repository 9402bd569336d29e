import { useTranslation } from 'react-i18next';
import type { Preset } from '../../../domain/schemas/preset';
import { addsPremiumLayer } from '../../../domain/sound/presets';
import { useSelectionControls } from '../../../hooks/playback/useSelectionControls';
import { showToast } from '../../../hooks/showToast';
import { useAction } from '../../../hooks/useAction';
import { useAppDataReader } from '../../../hooks/useAppData';
import { usePremiumGate } from '../../../hooks/usePremiumGate';
import { undoPresetUpdate, updatePreset } from '../../../state/presetActions';
import { selectEditorPreset } from '../../../state/selectionActions';

/** Moves a sound between `preset` and the Sounds tab, in either direction. */
export function usePresetChanges(preset: Preset) {
  const { t } = useTranslation();
  const readAppData = useAppDataReader();
  const { requirePremium } = usePremiumGate();
  const { changeTimer } = useSelectionControls('sounds');
  const runSelectEditorPreset = useAction(selectEditorPreset);
  const runUpdatePreset = useAction(updatePreset);
  const runUndoPresetUpdate = useAction(undoPresetUpdate);

  function readSelection() {
    return readAppData().settings.editorSelection;
  }

  function overwritePreset() {
    const editorPresetId = readSelection().presetId;
    if (runUpdatePreset(preset.id).isSaved) {
      showToast(t('presets.saved'), 'success', {
        label: t('common.undo'),
        onPress: () => runUndoPresetUpdate(preset, editorPresetId),
      });
    }
  }

  function saveChanges() {
    if (addsPremiumLayer(readSelection().sound, preset)) {
      requirePremium(overwritePreset);
    } else {
      overwritePreset();
    }
  }

  /** A running countdown continues unless the timer was among the changes. */
  function revertChanges() {
    if (readSelection().timerMin !== preset.timerMin) {
      changeTimer(preset.timerMin);
    }
    runSelectEditorPreset(preset);
  }

  return { saveChanges, revertChanges };
}
