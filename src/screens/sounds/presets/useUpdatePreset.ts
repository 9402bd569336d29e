import { useTranslation } from 'react-i18next';
import { addsPremiumLayer } from '../../../domain/sound/presets';
import { showToast } from '../../../hooks/showToast';
import { useAction } from '../../../hooks/useAction';
import { useAppDataReader } from '../../../hooks/useAppData';
import { usePremiumGate } from '../../../hooks/usePremiumGate';
import { updatePreset } from '../../../state/presetActions';

/** Returns a function that overwrites a preset with the shown sound and confirms it. */
export function useUpdatePreset(): (presetId: string) => void {
  const { t } = useTranslation();
  const runUpdatePreset = useAction(updatePreset);
  const readAppData = useAppDataReader();
  const { requirePremium } = usePremiumGate();

  function overwritePreset(presetId: string) {
    if (runUpdatePreset(presetId).isSaved) {
      showToast(t('presets.saved'));
    }
  }

  return presetId => {
    const { presets, settings } = readAppData();
    const preset = presets.find(({ id }) => id === presetId);
    if (addsPremiumLayer(settings.editorSelection.sound, preset)) {
      requirePremium(() => overwritePreset(presetId));
    } else {
      overwritePreset(presetId);
    }
  };
}
