import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';

export function DiscardDraftButton({ onDiscard }: { onDiscard(): void }) {
  const { t } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function handleConfirm() {
    setIsDialogVisible(false);
    onDiscard();
  }

  return (
    <>
      <Button
        variant="text"
        icon="trash-outline"
        label={t('exercises.discard.action')}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isDialogVisible}
        title={t('exercises.discard.title')}
        message={t('exercises.records.deleteMessage')}
        confirmLabel={t('exercises.discard.action')}
        onConfirm={handleConfirm}
        onDismiss={() => setIsDialogVisible(false)}
      />
    </>
  );
}
