import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { showToast } from '../../hooks/showToast';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { removeAllSongs } from '../../playback/musicPlayback';
import { spacing } from '../../theme/layout';

export function RemoveAllButton() {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { startAction: runRemoveAllSongs, isPending } = useAsyncAction(
    removeAllSongs,
    {
      operation: 'music.remove',
      onError: () => showToast(t('music.remove.failed'), 'error'),
    },
  );

  function confirmRemoval() {
    setIsConfirming(false);
    runRemoveAllSongs();
  }

  return (
    <>
      <Button
        variant="text"
        label={t('music.remove.all')}
        isLoading={isPending}
        style={styles.button}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={t('music.remove.allTitle')}
        message={t('music.remove.message')}
        confirmLabel={t('music.remove.confirm')}
        onConfirm={confirmRemoval}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.sm },
});
