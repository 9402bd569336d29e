import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { Spinner } from '../../components/feedback/Spinner';
import { Dialog } from '../../components/overlays/Dialog';
import { DialogButtons } from '../../components/overlays/DialogButtons';
import {
  countLostEntries,
  MAX_BACKUP_SIZE_MB,
} from '../../domain/backup/backup';
import { BackupReadError } from '../../domain/backup/BackupReadError';
import type { JournalEntry } from '../../domain/schemas/journal';
import { useFormatters } from '../../hooks/useLocale';
import { colors } from '../../theme/colors';
import { iconSizes, spacing } from '../../theme/layout';
import { BackupSummary } from './BackupSummary';
import type { RestoreFlow } from './useRestoreFlow';

interface RestoreDialogProps {
  flow: RestoreFlow;
  /** False before onboarding, when there is nothing to lose. */
  hasExistingData: boolean;
  existingJournal?: readonly JournalEntry[];
}

/** Every branch returns a `Dialog`, so the panel stays open from one step to the next. */
export function RestoreDialog({
  flow,
  hasExistingData,
  existingJournal = [],
}: RestoreDialogProps) {
  const { t } = useTranslation();
  const { isolateText } = useFormatters();
  const { state, chooseFile, confirmRestore, cancelRestore } = flow;

  if (state.status === 'unreadable') {
    const error = state.error instanceof BackupReadError ? state.error : null;
    const message = t(
      `data.unreadable.causes.${error?.code ?? 'inaccessible'}`,
      {
        maxSizeMb: MAX_BACKUP_SIZE_MB,
        valuePath: isolateText(error?.valuePath ?? ''),
      },
    );
    return (
      <Dialog
        isVisible
        title={t('data.unreadable.title')}
        message={message}
        onDismiss={cancelRestore}
      >
        <Notice
          icon="shield-checkmark-outline"
          message={t('data.unreadable.unchanged')}
        />
        <DialogButtons
          confirmLabel={t('data.unreadable.chooseAnother')}
          cancelLabel={t('common.close')}
          onConfirm={chooseFile}
          onDismiss={cancelRestore}
        />
      </Dialog>
    );
  }

  if (state.status === 'confirming') {
    const lostEntryCount = countLostEntries(existingJournal, state.backup);
    return (
      <Dialog
        isVisible
        title={t('data.restore.title')}
        message={hasExistingData ? t('data.restore.replaceWarning') : undefined}
        onDismiss={cancelRestore}
      >
        <BackupSummary backup={state.backup} />
        {lostEntryCount > 0 && (
          <Notice
            variant="warning"
            message={t('data.restore.lostEntries', { count: lostEntryCount })}
          />
        )}
        {state.hasWriteFailed && (
          <Notice variant="error" message={t('common.saveFailed')} />
        )}
        <DialogButtons
          confirmLabel={t(
            hasExistingData
              ? 'data.restore.confirmReplace'
              : 'data.restore.confirm',
          )}
          isDestructive={hasExistingData}
          onConfirm={() => confirmRestore(state.backup)}
          onDismiss={cancelRestore}
        />
      </Dialog>
    );
  }

  const isReading = state.status === 'reading';
  return (
    <Dialog
      isVisible={isReading || state.status === 'restoring'}
      title={t(isReading ? 'data.restore.reading' : 'data.restore.restoring')}
      onDismiss={cancelRestore}
    >
      <View style={styles.progress}>
        <Spinner size={iconSizes.xl} color={colors.accent} />
      </View>
      {isReading && (
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={cancelRestore}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  progress: { paddingVertical: spacing.lg },
});
