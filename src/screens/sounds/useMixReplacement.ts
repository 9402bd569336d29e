import { useTranslation } from 'react-i18next';
import type { AppData } from '../../domain/schemas/appData';
import { listLayers } from '../../domain/sound/layers';
import {
  findEditedPreset,
  findMatchingPreset,
} from '../../domain/sound/presets';
import { findMatchingSoundscape } from '../../domain/sound/soundscapes';
import { showToast } from '../../hooks/showToast';
import { useAction } from '../../hooks/useAction';
import { useAppDataReader } from '../../hooks/useAppData';
import { restoreEditorSelection } from '../../playback/editorPlayback';

/** Returns whether the Sounds tab holds work that no preset or soundscape can bring back. */
function hasUnsavedMix(data: AppData): boolean {
  const {
    presets,
    settings: { editorSelection: selection },
  } = data;
  if (findEditedPreset(data)) {
    return true;
  }
  const isSaved =
    findMatchingPreset(presets, selection) ?? findMatchingSoundscape(selection);
  return !isSaved && listLayers(selection.sound).length > 1;
}

/** Returns a function that runs `replaceSound`, and offers Undo if that discards an unsaved mix. */
export function useMixReplacement(): (replaceSound: () => void) => void {
  const { t } = useTranslation();
  const readAppData = useAppDataReader();
  const runRestoreEditorSelection = useAction(restoreEditorSelection);

  return replaceSound => {
    const previousData = readAppData();
    const { editorSelection } = previousData.settings;
    replaceSound();
    const isReplaced =
      readAppData().settings.editorSelection !== editorSelection;
    if (isReplaced && hasUnsavedMix(previousData)) {
      showToast(t('sounds.mixReplaced'), 'success', {
        label: t('common.undo'),
        onPress: () => runRestoreEditorSelection(editorSelection),
      });
    }
  };
}
