import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import type { OverlayControlProps } from '../../components/overlays/Overlay';
import { LANGUAGES, resolveLanguage } from '../../domain/language';
import { usePlayback } from '../../hooks/playback/usePlayback';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { setLocale } from '../../state/settingsActions';

interface RestartDialogProps extends OverlayControlProps {
  locale: string;
}

/** Asks to restart the app in `locale`, whose layout direction differs from the current one. */
export function RestartDialog({
  isVisible,
  locale,
  onDismiss,
}: RestartDialogProps) {
  const { t } = useTranslation();
  const playback = usePlayback();
  const services = useServices();
  const runSetLocale = useAction(setLocale);
  const language = resolveLanguage(
    locale,
    services.localization.getDeviceLanguage(),
  );
  const { direction, nativeName } = LANGUAGES[language];

  function restartApp() {
    onDismiss();
    if (runSetLocale(locale).isSaved) {
      playback.stop();
      services.localization.restartWithDirection(direction);
    }
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('language.restartTitle')}
      message={t('language.restartMessage', { name: nativeName })}
      confirmLabel={t('language.restart')}
      cancelLabel={t('language.later')}
      onConfirm={restartApp}
      onDismiss={onDismiss}
    />
  );
}
