import { useTranslation } from 'react-i18next';
import { showToast } from '../../hooks/showToast';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useMusicImport } from '../../hooks/useMusicImport';
import { importMusic } from '../../state/musicImportActions';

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
