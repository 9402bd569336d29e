import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PressableScale } from '../../components/controls/PressableScale';
import { AppText } from '../../components/text/AppText';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';

export function HelpButton({ isOverArtwork }: { isOverArtwork?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PressableScale
      role="button"
      style={[styles.button, isOverArtwork && styles.overArtwork]}
      onPress={() => navigation.navigate('Help')}
    >
      <AppText variant="label">{t('help.title')}</AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  overArtwork: { backgroundColor: colors.scrim },
});
