import { useTranslation } from 'react-i18next';
import { VOLUME_CAP } from '../../domain/sound/volume';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useLocale';
import { setVolumeCapEnabled } from '../../state/settingsActions';
import { ConfirmDialog } from '../overlays/ConfirmDialog';
import type { OverlayControlProps } from '../overlays/Overlay';

/** Warns about loud sound, and lifts the volume cap when confirmed. */
export function VolumeCapDialog(dialogProps: OverlayControlProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const runSetVolumeCapEnabled = useAction(setVolumeCapEnabled);

  function liftCap() {
    runSetVolumeCapEnabled(false);
    dialogProps.onDismiss();
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      isCancelPreferred
      title={t('common.volumeCap.title', { cap: formatPercent(VOLUME_CAP) })}
      message={t('common.volumeCap.message')}
      confirmLabel={t('common.volumeCap.confirm')}
      cancelLabel={t('common.volumeCap.cancel')}
      onConfirm={liftCap}
    />
  );
}
