import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SceneCard } from '../../components/artwork/SceneCard';
import { LockIcon } from '../../components/icons/LockIcon';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';

const TOOL_SCENES = {
  ReliefEngine: 'stream',
  NotchedMusic: 'music',
  Calibration: 'muscleRelaxation',
  Exercises: 'attentionShift',
  Insights: 'reframing',
} as const;

const CARD_HEIGHT = 160;

interface ToolCardProps {
  routeName: keyof typeof TOOL_SCENES;
  variant?: 'banner' | 'tile';
  isLocked: boolean;
}

export function ToolCard({
  routeName,
  variant = 'tile',
  isLocked,
}: ToolCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SceneCard
      subject={TOOL_SCENES[routeName]}
      variant={variant}
      title={t(`more.${routeName}.title`)}
      subtitle={t(`more.${routeName}.description`)}
      badge={
        isLocked && (
          <View style={styles.badge}>
            <LockIcon />
          </View>
        )
      }
      style={styles.card}
      onPress={() => navigation.navigate(routeName)}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: CARD_HEIGHT },
  badge: {
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.backdrop,
  },
});
