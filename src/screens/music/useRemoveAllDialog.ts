import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../hooks/showToast';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { removeAllSongs } from '../../playback/musicPlayback';

/** Removes all songs after a confirmation. Pass `dialogProps` to a `ConfirmDialog`. */
export function useRemoveAllDialog() {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const { startAction: runRemoveAllSongs, isPending } = useAsyncAction(
    removeAllSongs,
    {
      operation: 'music.remove',
      onError: () => showToast(t('music.remove.failed'), 'error'),
    },
  );
  return {
    isPending,
    openDialog: () => setIsVisible(true),
    dialogProps: {
      isVisible,
      isDestructive: true,
      title: t('music.remove.allTitle'),
      message: t('music.remove.message'),
      confirmLabel: t('music.remove.confirm'),
      onConfirm() {
        setIsVisible(false);
        runRemoveAllSongs();
      },
      onDismiss: () => setIsVisible(false),
    },
  };
}
