import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PressableScale } from '../../components/controls/PressableScale';
import { Icon } from '../../components/icons/Icon';
import { AppText } from '../../components/text/AppText';
import { LANGUAGES } from '../../domain/language';
import { useLanguage } from '../../hooks/useLocale';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';
import { LanguageSheet } from './LanguageSheet';

export function LanguageButton() {
  const { t } = useTranslation();
  const { nativeName } = LANGUAGES[useLanguage()];
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <PressableScale
        role="button"
        aria-label={t('language.current', { name: nativeName })}
        style={styles.button}
        onPress={() => setIsSheetVisible(true)}
      >
        <Icon name="language" color={colors.textPrimary} />
        <AppText variant="label">{nativeName}</AppText>
      </PressableScale>
      <LanguageSheet
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
});
