import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/overlays/Dialog';
import { DialogButtons } from '../../components/overlays/DialogButtons';
import type { OverlayControlProps } from '../../components/overlays/Overlay';
import { AppText } from '../../components/text/AppText';
import { getPitchHz, type Pitches } from '../../domain/hearing/pitchMatch';
import { EARS } from '../../domain/schemas/calibration';
import { useFormatters } from '../../hooks/useLocale';

interface ReplacePitchesDialogProps extends OverlayControlProps {
  pitches: Pitches;
  /** Receives the pitches to save. */
  onChoose(pitches: Pitches): void;
}

/** Asks whether the shared pitch replaces the per-ear ones. Dismissing it saves nothing. */
export function ReplacePitchesDialog({
  pitches,
  onChoose,
  ...overlayProps
}: ReplacePitchesDialogProps) {
  const { t } = useTranslation();
  const { formatFrequency } = useFormatters();

  return (
    <Dialog
      {...overlayProps}
      title={t('tune.replace.title', {
        frequency: formatFrequency(getPitchHz(pitches, 'both')),
      })}
      message={t('tune.replace.message')}
      footer={
        <DialogButtons
          confirmLabel={t('tune.replace.confirm')}
          cancelLabel={t('tune.replace.keep')}
          onConfirm={() => onChoose({ ...pitches, left: null, right: null })}
          onDismiss={() => onChoose(pitches)}
        />
      }
    >
      {EARS.filter(ear => pitches[ear] !== null).map(ear => (
        <AppText key={ear} weight="bold" align="center">
          {t(`sound.pitch.${ear}`, {
            frequency: formatFrequency(getPitchHz(pitches, ear)),
          })}
        </AppText>
      ))}
    </Dialog>
  );
}
