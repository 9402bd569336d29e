import type { Sound } from '../../domain/schemas/sound';
import { useAppData } from '../../hooks/useAppData';

/** Selects from the sound that the Sounds tab shows. The caller re-renders only when the result changes. */
export function useEditorSound<Value>(
  selectValue: (sound: Sound) => Value,
): Value {
  return useAppData(data => selectValue(data.settings.editorSelection.sound));
}
