import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { suggestName } from '../../../domain/names';
import {
  addsPremiumLayer,
  canCreatePreset,
} from '../../../domain/sound/presets';
import { useSoundLabels } from '../../../hooks/playback/useSoundLabels';
import { showToast } from '../../../hooks/showToast';
import { useAction } from '../../../hooks/useAction';
import { useAppData, useAppDataReader } from '../../../hooks/useAppData';
import { usePremiumGate } from '../../../hooks/usePremiumGate';
import { createPreset } from '../../../state/presetActions';
import { iconSizes, spacing } from '../../../theme/layout';
import { NameDialog } from './NameDialog';

export function SavePresetButton() {
  const { t } = useTranslation();
  const { isPremium, requirePremium } = usePremiumGate();
  const presets = useAppData(data => data.presets);
  const readAppData = useAppDataReader();
  const { listMixDescriptions } = useSoundLabels();
  const runCreatePreset = useAction(createPreset);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [suggestedName, setSuggestedName] = useState<string>();
  const hasPremiumLayer = useAppData(data =>
    addsPremiumLayer(data.settings.editorSelection.sound),
  );
  const isLocked =
    !canCreatePreset(presets.length, isPremium) ||
    (hasPremiumLayer && !isPremium);

  function openDialog() {
    const { sound } = readAppData().settings.editorSelection;
    const usedNames = presets.map(({ name }) => name);
    setSuggestedName(suggestName(listMixDescriptions(sound), usedNames));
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
        style={!isPremium && !isLocked && styles.lockSpace}
        onPress={isLocked ? () => requirePremium(openDialog) : openDialog}
      />
      <NameDialog
        isVisible={isDialogVisible}
        title={t('presets.save')}
        initialName={suggestedName}
        siblings={presets}
        onSubmit={handleSubmit}
        onDismiss={() => setIsDialogVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Playing a preset can add the lock, which must not wrap the section header.
  lockSpace: { marginStart: spacing.sm + iconSizes.sm },
});
