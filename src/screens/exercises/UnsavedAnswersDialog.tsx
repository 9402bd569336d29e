import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';

/** While `isEnabled`, asks for confirmation before the screen closes. */
export function UnsavedAnswersDialog({ isEnabled }: { isEnabled: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  function handleConfirm() {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmDialog
      isDestructive
      isVisible={blockedAction !== null}
      title={t('exercises.leave.title')}
      message={t('exercises.draftFailed')}
      confirmLabel={t('exercises.leave.confirm')}
      onConfirm={handleConfirm}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
