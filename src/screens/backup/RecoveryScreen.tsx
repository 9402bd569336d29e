import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { showToast } from '../../hooks/showToast';
import { useServices } from '../../hooks/useServices';
import {
  deleteUnreadableData,
  replaceUnreadableData,
} from '../../state/dataActions';
import { openAppStore, type UnreadableCause } from '../../state/openAppStore';
import { DeleteDataDialog } from './DeleteDataDialog';
import { RestoreDialog } from './RestoreDialog';
import { useRestoreFlow } from './useRestoreFlow';

interface RecoveryScreenProps {
  cause: UnreadableCause;
  /** Called once the stored data can be opened. */
  onRecovered(): void;
}

/** Replaces the app when its data is unreadable. It has no store and no navigation. */
export function RecoveryScreen({ cause, onRecovered }: RecoveryScreenProps) {
  const { t } = useTranslation();
  const services = useServices();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const restoreFlow = useRestoreFlow(backup => {
    replaceUnreadableData(services, backup);
    onRecovered();
  });

  function retryLoad() {
    if (openAppStore(services).status === 'ready') {
      onRecovered();
    } else {
      showToast(t('data.recovery.retryFailed'), 'error');
    }
  }

  return (
    <Screen
      footer={
        <>
          <Button label={t('common.retry')} onPress={retryLoad} />
          <Button
            variant="secondary"
            label={t('data.restore.action')}
            onPress={restoreFlow.chooseFile}
          />
          <Button
            variant="text"
            label={t('data.recovery.startOver')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </>
      }
    >
      <EmptyState
        subject="rain"
        title={t('data.recovery.title')}
        message={t(`data.recovery.causes.${cause}`)}
      />
      <RestoreDialog hasExistingData flow={restoreFlow} />
      <DeleteDataDialog
        isVisible={isConfirmingDeletion}
        deleteData={() => deleteUnreadableData(services)}
        onDeleted={onRecovered}
        onDismiss={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
}
