import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Artwork } from '../../components/artwork/Artwork';
import { LockIcon } from '../../components/icons/LockIcon';
import { PressableCard } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';

const TOOL_SCENES = {
  ReliefEngine: 'ocean',
  NotchedMusic: 'music',
  Calibration: 'wind',
  Exercises: 'attentionShift',
  Insights: 'reframing',
} as const;

interface ToolCardProps {
  routeName: keyof typeof TOOL_SCENES;
  isLocked: boolean;
}

/** The text is below the scene, because a half-width card has no room for it on top. */
export function ToolCard({ routeName, isLocked }: ToolCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PressableCard
      role="button"
      style={styles.card}
      onPress={() => navigation.navigate(routeName)}
    >
      <View style={styles.scene}>
        <Artwork subject={TOOL_SCENES[routeName]} composition="banner" />
      </View>
      <View style={styles.text}>
        <AppText weight="bold">{t(`more.${routeName}.title`)}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {t(`more.${routeName}.description`)}
        </AppText>
      </View>
      {isLocked && (
        <View style={styles.badge}>
          <LockIcon />
        </View>
      )}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0, overflow: 'hidden' },
  scene: { height: 100 },
  text: { padding: spacing.md, paddingTop: spacing.sm },
  badge: {
    position: 'absolute',
    top: spacing.sm,
    end: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.backdrop,
  },
});
