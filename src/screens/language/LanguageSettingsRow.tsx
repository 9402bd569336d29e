import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../components/rows/SettingsRow';
import { LANGUAGES } from '../../domain/language';
import { useLanguage } from '../../hooks/useLocale';
import { LanguageSheet } from './LanguageSheet';

export function LanguageSettingsRow() {
  const { t } = useTranslation();
  const { nativeName } = LANGUAGES[useLanguage()];
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <SettingsRow
        icon="language"
        label={t('language.title')}
        value={nativeName}
        onPress={() => setIsSheetVisible(true)}
      />
      <LanguageSheet
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
