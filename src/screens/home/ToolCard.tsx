import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Artwork } from '../../components/artwork/Artwork';
import { SceneCard } from '../../components/artwork/SceneCard';
import { LockBadge } from '../../components/icons/LockBadge';
import { PressableCard } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';

const TOOL_SCENES = {
  ReliefEngine: 'ocean',
  NotchedMusic: 'music',
  Calibration: 'wind',
  Exercises: 'attentionShift',
  Insights: 'reframing',
} as const;

interface ToolCardProps {
  routeName: keyof typeof TOOL_SCENES;
  /** Puts the text over the scene. A half-width card has room for it only below. */
  isBanner?: boolean;
  isLocked: boolean;
}

export function ToolCard({ routeName, isBanner, isLocked }: ToolCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subject = TOOL_SCENES[routeName];
  const title = t(`more.${routeName}.title`);
  const description = t(`more.${routeName}.description`);
  const badge = isLocked && <LockBadge />;

  function openTool() {
    navigation.navigate(routeName);
  }

  return isBanner ? (
    <SceneCard
      subject={subject}
      title={title}
      subtitle={description}
      badge={badge}
      onPress={openTool}
    />
  ) : (
    <PressableCard role="button" style={styles.card} onPress={openTool}>
      <View style={styles.scene}>
        <Artwork subject={subject} composition="banner" />
        {badge}
      </View>
      <View style={styles.text}>
        <AppText weight="bold">{title}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {description}
        </AppText>
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0, overflow: 'hidden' },
  scene: { alignItems: 'flex-end', height: 92, padding: spacing.sm },
  text: { padding: spacing.md, paddingTop: spacing.sm },
});
