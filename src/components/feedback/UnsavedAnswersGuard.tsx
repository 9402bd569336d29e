import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Autosave } from '../../hooks/useAutosave';
import { ConfirmDialog } from '../overlays/ConfirmDialog';
import { Notice } from './Notice';

interface UnsavedAnswersGuardProps {
  autosave: Pick<Autosave<unknown>, 'isSaved' | 'flushValue'>;
}

/** Shows a failed autosave. Closing the screen retries it, and asks first if it fails again. */
export function UnsavedAnswersGuard({ autosave }: UnsavedAnswersGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(!autosave.isSaved, ({ data }) => {
    if (autosave.flushValue()) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function handleConfirm() {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <>
      {!autosave.isSaved && (
        <Notice
          variant="error"
          message={t('unsavedAnswers.message')}
          action={{ label: t('common.retry'), onPress: autosave.flushValue }}
        />
      )}
      <ConfirmDialog
        isDestructive
        isVisible={blockedAction !== null}
        title={t('unsavedAnswers.leaveTitle')}
        message={t('unsavedAnswers.message')}
        confirmLabel={t('unsavedAnswers.leave')}
        onConfirm={handleConfirm}
        onDismiss={() => setBlockedAction(null)}
      />
    </>
  );
}
