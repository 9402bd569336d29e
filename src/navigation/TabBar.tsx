import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PressableScale } from '../components/controls/PressableScale';
import { Icon } from '../components/icons/Icon';
import { MiniPlayer } from '../components/playback/MiniPlayer';
import { AppText } from '../components/text/AppText';
import { colors } from '../theme/colors';
import { sizes, spacing } from '../theme/layout';

const ICON_SIZE = 24;

const TABS = [
  { name: 'Home', icon: 'home' },
  { name: 'Tune', icon: 'pulse' },
  { name: 'Sounds', icon: 'headset' },
  { name: 'Programs', icon: 'calendar-clear' },
  { name: 'Journal', icon: 'book' },
] as const;

/** The five tabs under the mini player. Both take up layout space, so they cover no content. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const selectedName = state.routeNames[state.index];
  return (
    <View style={styles.container}>
      <MiniPlayer />
      <View
        role="tablist"
        style={[styles.tabList, { paddingBottom: insets.bottom }]}
      >
        {TABS.map(({ name, icon }) => {
          const isSelected = name === selectedName;
          const color = isSelected ? colors.accent : colors.textSecondary;
          return (
            <PressableScale
              key={name}
              role="tab"
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}
            >
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                size={ICON_SIZE}
                color={color}
              />
              <AppText
                variant="tab"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {t(`tabs.${name}`)}
              </AppText>
            </PressableScale>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: colors.background },
  tabList: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outline,
    backgroundColor: colors.tabBar,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: sizes.touchTarget,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
