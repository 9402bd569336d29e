import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/controls/TextField';
import { Dialog } from '../../components/overlays/Dialog';
import { DialogButtons } from '../../components/overlays/DialogButtons';
import {
  MAX_FREQUENCY_HZ,
  MIN_FREQUENCY_HZ,
} from '../../domain/hearing/frequency';
import { parseFrequencyHz } from '../../domain/hearing/parseFrequencyHz';

interface PitchFormProps {
  frequencyHz: number;
  onSubmit(frequencyHz: number): void;
  onDismiss(): void;
}

export function PitchEntryDialog({
  isVisible,
  ...formProps
}: PitchFormProps & { isVisible: boolean }) {
  const { t } = useTranslation();
  return (
    <Dialog
      isVisible={isVisible}
      title={t('tune.entry.title')}
      onDismiss={formProps.onDismiss}
    >
      <PitchForm {...formProps} />
    </Dialog>
  );
}

function PitchForm({ frequencyHz, onSubmit, onDismiss }: PitchFormProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(String(frequencyHz));
  const [rejectedText, setRejectedText] = useState<string | null>(null);

  function handleSubmit() {
    const typedHz = parseFrequencyHz(text);
    if (typedHz === null) {
      setRejectedText(text);
    } else {
      onSubmit(typedHz);
      onDismiss();
    }
  }

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        inputMode="numeric"
        label={t('tune.entry.label')}
        value={text}
        errorMessage={
          text === rejectedText
            ? t('tune.entry.error', {
                minimum: MIN_FREQUENCY_HZ,
                maximum: MAX_FREQUENCY_HZ,
              })
            : null
        }
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      <DialogButtons
        confirmLabel={t('common.done')}
        onConfirm={handleSubmit}
        onDismiss={onDismiss}
      />
    </>
  );
}
