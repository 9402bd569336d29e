import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { Spinner } from '../../components/feedback/Spinner';
import { Dialog } from '../../components/overlays/Dialog';
import { DialogButtons } from '../../components/overlays/DialogButtons';
import { MAX_BACKUP_SIZE_MB } from '../../domain/backup/backup';
import { BackupError } from '../../domain/backup/BackupError';
import { colors } from '../../theme/colors';
import { iconSizes, spacing } from '../../theme/layout';
import { BackupSummary } from './BackupSummary';
import { RecordCountCard } from './RecordCountCard';
import { RejectedRecordNotice } from './RejectedRecordNotice';
import type { RestoreFlow } from './useRestoreFlow';

interface RestoreDialogProps {
  flow: RestoreFlow;
  /** False before onboarding, when there is nothing to lose. */
  hasExistingData: boolean;
}

/** Every branch returns a `Dialog`, so the panel stays open from one step to the next. */
export function RestoreDialog({ flow, hasExistingData }: RestoreDialogProps) {
  const { t } = useTranslation();
  const { state, chooseFile, confirmRestore, cancelRestore } = flow;

  if (state.status === 'unreadable') {
    const error = state.error instanceof BackupError ? state.error : null;
    const message = t(
      `data.unreadable.causes.${error?.code ?? 'inaccessible'}`,
      { maxSizeMb: MAX_BACKUP_SIZE_MB },
    );
    return (
      <Dialog
        isVisible
        title={t('data.unreadable.title')}
        message={message}
        footer={
          <DialogButtons
            confirmLabel={t('data.unreadable.chooseAnother')}
            cancelLabel={t('common.close')}
            onConfirm={chooseFile}
            onDismiss={cancelRestore}
          />
        }
        onDismiss={cancelRestore}
      >
        {error?.record && <RejectedRecordNotice record={error.record} />}
        <Notice
          icon="shield-checkmark-outline"
          message={t('data.unreadable.unchanged')}
        />
      </Dialog>
    );
  }

  if (state.status === 'confirming') {
    return (
      <Dialog
        isVisible
        title={t('data.restore.title')}
        message={hasExistingData ? t('data.restore.replaceWarning') : undefined}
        footer={
          <DialogButtons
            confirmLabel={t(
              hasExistingData
                ? 'data.restore.confirmReplace'
                : 'data.restore.confirm',
            )}
            isDestructive={hasExistingData}
            onConfirm={() => confirmRestore(state)}
            onDismiss={cancelRestore}
          />
        }
        onDismiss={cancelRestore}
      >
        {state.hasWriteFailed && (
          <Notice variant="error" message={t('common.saveFailed')} />
        )}
        {/* A small screen shows only the first card without scrolling. */}
        {hasExistingData && state.lostRecords.length > 0 && (
          <RecordCountCard
            isWarning
            title={t('data.restore.lostRecords')}
            counts={state.lostRecords}
          />
        )}
        <BackupSummary backup={state.backup} />
      </Dialog>
    );
  }

  const isReading = state.status === 'reading';
  return (
    <Dialog
      isVisible={isReading || state.status === 'restoring'}
      title={t(isReading ? 'data.restore.reading' : 'data.restore.restoring')}
      footer={
        isReading && (
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={cancelRestore}
          />
        )
      }
      onDismiss={cancelRestore}
    >
      <View style={styles.progress}>
        <Spinner size={iconSizes.xl} color={colors.accent} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  progress: { paddingVertical: spacing.lg },
});
