import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  RadioGroup,
  type RadioOption,
} from '../../components/controls/RadioGroup';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import type { OverlayControlProps } from '../../components/overlays/Overlay';
import {
  LANGUAGE_CODES,
  LANGUAGES,
  resolveLanguage,
  SYSTEM_LOCALE,
} from '../../domain/language';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useAppData';
import { useLanguage } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { setLocale } from '../../state/settingsActions';
import { RestartDialog } from './RestartDialog';

export function LanguageSheet({ isVisible, onDismiss }: OverlayControlProps) {
  const { t } = useTranslation();
  const { localization } = useServices();
  const activeLanguage = useLanguage();
  const isFollowingSystem = useAppData(
    data => data.profile.locale === SYSTEM_LOCALE,
  );
  const runSetLocale = useAction(setLocale);
  const [restartLocale, setRestartLocale] = useState<string | null>(null);
  const deviceLanguage = localization.getDeviceLanguage();

  const options: RadioOption<string>[] = [
    { value: SYSTEM_LOCALE, title: t('language.system') },
    ...LANGUAGE_CODES.map(code => ({
      value: code,
      title: LANGUAGES[code].nativeName,
      titleLanguage: code,
    })),
  ];

  function selectLocale(locale: string) {
    onDismiss();
    const { direction } = LANGUAGES[resolveLanguage(locale, deviceLanguage)];
    if (direction === localization.getLayoutDirection()) {
      runSetLocale(locale);
    } else {
      setRestartLocale(locale);
    }
  }

  return (
    <>
      <BottomSheet
        isVisible={isVisible}
        title={t('language.title')}
        onDismiss={onDismiss}
      >
        <RadioGroup
          label={t('language.title')}
          options={options}
          selectedValue={isFollowingSystem ? SYSTEM_LOCALE : activeLanguage}
          onSelect={selectLocale}
        />
      </BottomSheet>
      <RestartDialog
        isVisible={restartLocale !== null}
        locale={restartLocale ?? SYSTEM_LOCALE}
        onDismiss={() => setRestartLocale(null)}
      />
    </>
  );
}
