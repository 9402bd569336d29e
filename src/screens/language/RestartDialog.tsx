import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import type { OverlayControlProps } from '../../components/overlays/Overlay';
import { LANGUAGES, resolveLanguage } from '../../domain/language';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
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
  const { playback, services } = useRuntime();
  const saveLocale = useAction(setLocale);
  const language = resolveLanguage(
    locale,
    services.localization.getDeviceLanguage(),
  );
  const { direction, nativeName } = LANGUAGES[language];

  function restartApp() {
    onDismiss();
    if (saveLocale(locale).isSaved) {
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
