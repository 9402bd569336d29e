import { useTranslation } from 'react-i18next';
import { showToast } from '../../hooks/showToast';
import { useAction } from '../../hooks/useAction';
import { updatePreset } from '../../state/presetActions';

/** Returns a function that overwrites a preset with the shown sound and confirms it. */
export function useUpdatePreset(): (presetId: string) => void {
  const { t } = useTranslation();
  const savePreset = useAction(updatePreset);
  return presetId => {
    if (savePreset(presetId).isSaved) {
      showToast(t('presets.saved'));
    }
  };
}
