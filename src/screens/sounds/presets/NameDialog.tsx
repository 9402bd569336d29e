import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/controls/TextField';
import { Dialog } from '../../../components/overlays/Dialog';
import { DialogButtons } from '../../../components/overlays/DialogButtons';
import type { OverlayControlProps } from '../../../components/overlays/Overlay';
import {
  getNameError,
  type NameError,
  normalizeName,
} from '../../../domain/names';
import { MAX_NAME_LENGTH } from '../../../domain/schemas/primitives';

interface NameFormProps {
  initialName?: string;
  /** The records whose names are taken. */
  siblings: readonly { name: string }[];
  /** Receives a valid name. The dialog stays open, with its text, unless the name was saved. */
  onSubmit(name: string): { isSaved: boolean };
  onDismiss(): void;
}

interface NameDialogProps extends NameFormProps, OverlayControlProps {
  title: string;
}

/** Asks for the name of a preset or a folder. */
export function NameDialog({
  isVisible,
  title,
  ...formProps
}: NameDialogProps) {
  return (
    <Dialog isVisible={isVisible} title={title} onDismiss={formProps.onDismiss}>
      <NameForm {...formProps} />
    </Dialog>
  );
}

function NameForm({
  initialName = '',
  siblings,
  onSubmit,
  onDismiss,
}: NameFormProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const [error, setError] = useState<NameError | null>(null);

  function handleChangeText(nextText: string) {
    setText(nextText);
    setError(null);
  }

  function submitName() {
    const name = normalizeName(text);
    const nameError = getNameError(
      name,
      siblings.map(sibling => sibling.name),
    );
    setError(nameError);
    if (nameError === null && onSubmit(name).isSaved) {
      onDismiss();
    }
  }

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('presets.name.label')}
        value={text}
        errorMessage={
          error &&
          t(`common.nameError.${error}`, { maxLength: MAX_NAME_LENGTH })
        }
        onChangeText={handleChangeText}
        onSubmitEditing={submitName}
      />
      <DialogButtons
        confirmLabel={t('common.save')}
        onConfirm={submitName}
        onDismiss={onDismiss}
      />
    </>
  );
}
