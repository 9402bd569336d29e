import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import type { PitchMatch } from '../../domain/hearing/pitchMatch';
import { showToast } from '../../hooks/showToast';
import { useAction } from '../../hooks/useAction';
import { retunePresets, savePitchMatch } from '../../state/matchActions';

export function SaveMatchButton({ match }: { match: PitchMatch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runSavePitchMatch = useAction(savePitchMatch);
  const runRetunePresets = useAction(retunePresets);
  const [outdatedPresetCount, setOutdatedPresetCount] = useState(0);

  function openSounds() {
    setOutdatedPresetCount(0);
    showToast(t('tune.saved'));
    navigation.navigate('Tabs', { screen: 'Sounds' });
  }

  function handleSave() {
    const result = runSavePitchMatch(match);
    if (!result.isSaved) {
      return;
    }
    if (result.value > 0) {
      setOutdatedPresetCount(result.value);
    } else {
      openSounds();
    }
  }

  function handleRetune() {
    if (runRetunePresets().isSaved) {
      openSounds();
    }
  }

  return (
    <>
      <Button
        label={t('tune.save')}
        style={styles.button}
        onPress={handleSave}
      />
      <ConfirmDialog
        isVisible={outdatedPresetCount > 0}
        title={t('tune.retune.title')}
        message={t('tune.retune.message', { count: outdatedPresetCount })}
        confirmLabel={t('tune.retune.confirm')}
        cancelLabel={t('tune.retune.cancel')}
        onConfirm={handleRetune}
        onDismiss={openSounds}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
