import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { hasPremiumAccess } from '../../domain/entitlement';
import { useAppDataReader } from '../../hooks/useAppData';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useServices } from '../../hooks/useServices';
import { refreshEntitlement } from '../../state/entitlementActions';
import { RestoreDialog } from './RestoreDialog';
import { useRestoreBackup } from './useRestoreBackup';

/** Restores before onboarding, when a new phone may not know of the subscription yet. */
export function RestoreBackupButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const readAppData = useAppDataReader();
  const { isPremium, requirePremium } = usePremiumGate();
  const restoreFlow = useRestoreBackup();
  const { startAction: runRefreshEntitlement, isPending } = useAsyncAction(
    refreshEntitlement,
    {
      operation: 'billing.checkEntitlement',
      onSuccess: chooseFileIfSubscribed,
    },
  );

  async function chooseFileIfSubscribed() {
    if (!navigation.isFocused()) {
      return;
    }
    // `isPremium` and `requirePremium` date from before the refresh.
    if (hasPremiumAccess(readAppData().entitlement, clock.getNow())) {
      await restoreFlow.chooseFile();
    } else {
      requirePremium(restoreFlow.chooseFile);
    }
  }

  return (
    <>
      <Button
        variant="text"
        label={t('data.restore.action')}
        isLoading={isPending}
        onPress={isPremium ? restoreFlow.chooseFile : runRefreshEntitlement}
      />
      <RestoreDialog flow={restoreFlow} hasExistingData={false} />
    </>
  );
}
