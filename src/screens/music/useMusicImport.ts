import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { MusicImport } from '../../domain/music/MusicImport';
import { showToast } from '../../hooks/showToast';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRuntime } from '../../hooks/useRuntime';
import { importMusic } from '../../state/musicImportActions';

export function useMusicImport(): MusicImport | null {
  return useStore(useRuntime().musicImportStore);
}

/** Returns the props of the button that opens the file picker. */
export function useAddMusicButton() {
  const { t } = useTranslation();
  const status = useMusicImport()?.status ?? 'finished';
  const { startAction: runImportMusic, isPending } = useAsyncAction(
    importMusic,
    {
      operation: 'music.pickFiles',
      onSuccess(result) {
        // SkippedFilesSheet reports every other result.
        if (
          result &&
          result.addedCount > 0 &&
          result.skippedFiles.length === 0
        ) {
          showToast(t('music.import.added', { count: result.addedCount }));
        }
      },
      onError: () => showToast(t('music.import.pickFailed'), 'error'),
    },
  );
  return {
    icon: 'add',
    label: t('music.add'),
    isLoading: isPending || status !== 'finished',
    onPress: runImportMusic,
  } as const;
}
