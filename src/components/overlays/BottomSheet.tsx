import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { overlayPalettes, type PaletteName } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { Button } from '../controls/Button';
import { AppText } from '../text/AppText';
import { Overlay, type OverlayControlProps } from './Overlay';

const DISMISS_DRAG_DISTANCE = 80;

interface BottomSheetProps extends OverlayControlProps, PropsWithChildren {
  title: string;
  palette?: PaletteName;
  /** Replaces the Done button. */
  footer?: ReactNode;
}

export function BottomSheet({ isVisible, ...contentProps }: BottomSheetProps) {
  return (
    <Overlay
      isVisible={isVisible}
      label={contentProps.title}
      placement="bottom"
      onDismiss={contentProps.onDismiss}
    >
      <SheetContent {...contentProps} />
    </Overlay>
  );
}

function SheetContent({
  title,
  palette = 'default',
  footer,
  onDismiss,
  children,
}: Omit<BottomSheetProps, 'isVisible'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { backgroundColor, borderColor, titleColor } = overlayPalettes[palette];
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragDistance.get() }],
  }));
  const dragGesture = usePanGesture({
    onUpdate: event => dragDistance.set(Math.max(event.translationY, 0)),
    onDeactivate: () => {
      if (dragDistance.get() > DISMISS_DRAG_DISTANCE) {
        scheduleOnRN(onDismiss);
      }
      dragDistance.set(withTiming(0));
    },
  });

  return (
    <Animated.View
      style={[
        styles.sheet,
        { backgroundColor, paddingBottom: insets.bottom + spacing.md },
        dragStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View style={styles.header}>
          <View style={[styles.handle, { backgroundColor: borderColor }]} />
          <AppText
            role="heading"
            variant="section"
            align="center"
            color={titleColor}
          >
            {title}
          </AppText>
        </View>
      </GestureDetector>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        showsVerticalScrollIndicator={palette !== 'sleep'}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      <View style={styles.footer}>
        {footer ?? (
          <Button
            label={t('common.done')}
            variant={palette === 'sleep' ? 'sleep' : 'primary'}
            onPress={onDismiss}
          />
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
  },
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.pill,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
});
