import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { createUniqueName } from '../../../domain/names';
import {
  addsPremiumLayer,
  canCreatePreset,
} from '../../../domain/sound/presets';
import { showToast } from '../../../hooks/showToast';
import { useAction } from '../../../hooks/useAction';
import { useAppData } from '../../../hooks/useAppData';
import { usePremiumGate } from '../../../hooks/usePremiumGate';
import { createPreset } from '../../../state/presetActions';
import { NameDialog } from './NameDialog';

export function SavePresetButton() {
  const { t } = useTranslation();
  const { isPremium, requirePremium } = usePremiumGate();
  const presets = useAppData(data => data.presets);
  const noiseType = useAppData(
    data => data.settings.editorSelection.sound.noiseType,
  );
  const runCreatePreset = useAction(createPreset);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const hasPremiumLayer = useAppData(data =>
    addsPremiumLayer(data.settings.editorSelection.sound),
  );
  const isLocked =
    !canCreatePreset(presets.length, isPremium) ||
    (hasPremiumLayer && !isPremium);

  function openDialog() {
    setIsDialogVisible(true);
  }

  function handleSubmit(name: string) {
    const result = runCreatePreset(name);
    if (result.isSaved && result.value === 'created') {
      showToast(t('presets.saved'));
    } else if (result.isSaved) {
      // The subscription lapsed while the dialog was open.
      requirePremium(openDialog);
    }
    return result;
  }

  return (
    <>
      <Button
        variant="text"
        icon="add"
        label={t('presets.save')}
        isLocked={isLocked}
        onPress={isLocked ? () => requirePremium(openDialog) : openDialog}
      />
      <NameDialog
        isVisible={isDialogVisible}
        title={t('presets.save')}
        initialName={createUniqueName(
          t(`sound.noiseName.${noiseType}`),
          presets.map(preset => preset.name),
        )}
        siblings={presets}
        onSubmit={handleSubmit}
        onDismiss={() => setIsDialogVisible(false)}
      />
    </>
  );
}
