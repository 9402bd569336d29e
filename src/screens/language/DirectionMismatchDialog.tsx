import { useState } from 'react';
import { LANGUAGES } from '../../domain/language';
import { useAppData } from '../../hooks/useAppData';
import { useLanguage, useLayoutDirection } from '../../hooks/useLocale';
import { RestartDialog } from './RestartDialog';

/**
 * Offers a restart whenever the layout direction does not suit the language:
 * on first launch, after a restore, or when the phone's language has changed.
 * The app never restarts unasked, so it cannot loop.
 */
export function DirectionMismatchDialog() {
  const locale = useAppData(data => data.profile.locale);
  const language = useLanguage();
  const isMismatched = LANGUAGES[language].direction !== useLayoutDirection();
  const [isPostponed, setIsPostponed] = useState(false);
  return (
    <RestartDialog
      isVisible={isMismatched && !isPostponed}
      locale={locale}
      onDismiss={() => setIsPostponed(true)}
    />
  );
}
