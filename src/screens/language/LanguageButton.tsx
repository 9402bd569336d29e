import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { LANGUAGES } from '../../domain/language';
import { useLanguage } from '../../hooks/useLanguage';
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
