import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { hasPremiumAccess } from '../../domain/entitlement';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useRuntime } from '../../hooks/useRuntime';
import { refreshEntitlement } from '../../state/entitlementActions';
import { RestoreDialog } from './RestoreDialog';
import { useRestoreBackup } from './useRestoreBackup';

/** Restores before onboarding, when a new phone may not know of the subscription yet. */
export function RestoreBackupButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { isPremium, requirePremium } = usePremiumGate();
  const restoreFlow = useRestoreBackup();
  const [isCheckingSubscription, setIsCheckingSubscription] = useState(false);

  async function checkSubscriptionAndChooseFile() {
    setIsCheckingSubscription(true);
    await refreshEntitlement(runtime);
    setIsCheckingSubscription(false);
    if (!navigation.isFocused()) {
      return;
    }
    // `isPremium` and `requirePremium` date from before the refresh.
    const { entitlement } = runtime.store.getState();
    if (hasPremiumAccess(entitlement, runtime.services.clock.getNow())) {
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
        isLoading={isCheckingSubscription}
        onPress={
          isPremium ? restoreFlow.chooseFile : checkSubscriptionAndChooseFile
        }
      />
      <RestoreDialog flow={restoreFlow} hasExistingData={false} />
    </>
  );
}
