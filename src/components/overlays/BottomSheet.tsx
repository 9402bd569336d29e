import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { usePalette } from '../../hooks/usePalette';
import { overlayPalettes } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { Button } from '../controls/Button';
import { ScrollFade } from '../layout/ScrollFade';
import { ScrollFrame } from '../layout/ScrollFrame';
import { AppText } from '../text/AppText';
import {
  MAX_OVERLAY_TITLE_SCALE,
  Overlay,
  type OverlayControlProps,
} from './Overlay';

const DISMISS_DRAG_DISTANCE = 80;
const LIST_SHEET_HEIGHT = 680;

export interface BottomSheetProps
  extends OverlayControlProps, PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Replaces the Done button. */
  footer?: ReactNode;
  /** Set it to false when `children` is a list that scrolls by itself. The sheet then has a fixed height. */
  isScrollable?: boolean;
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
  subtitle,
  isScrollable = true,
  footer,
  onDismiss,
  children,
}: Omit<BottomSheetProps, 'isVisible'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { backgroundColor, borderColor, titleColor, messageColor } =
    overlayPalettes[usePalette()];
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

  const header = (
    <GestureDetector gesture={dragGesture}>
      <View style={styles.header}>
        <View style={[styles.handle, { backgroundColor: borderColor }]} />
        <AppText
          role="heading"
          variant="section"
          align="center"
          color={titleColor}
          maxScale={MAX_OVERLAY_TITLE_SCALE}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="label"
            weight="regular"
            align="center"
            color={messageColor}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </GestureDetector>
  );
  const paddedFooter = (
    <View style={styles.footer}>
      {footer ?? <Button label={t('common.done')} onPress={onDismiss} />}
    </View>
  );

  return (
    <Animated.View
      style={[
        styles.sheet,
        !isScrollable && styles.listSheet,
        { backgroundColor, paddingBottom: insets.bottom },
        dragStyle,
      ]}
    >
      {isScrollable ? (
        <ScrollFrame
          isContentSized
          header={header}
          footer={paddedFooter}
          fadeColor={backgroundColor}
          arrowColor={messageColor}
          contentStyle={styles.content}
        >
          {children}
        </ScrollFrame>
      ) : (
        <>
          {header}
          <View style={styles.list}>
            {children}
            <ScrollFade color={backgroundColor} />
          </View>
          {paddedFooter}
        </>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
  },
  listSheet: { height: LIST_SHEET_HEIGHT },
  list: { flex: 1 },
  header: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginBottom: spacing.sm + spacing.xxs,
    borderRadius: radii.pill,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
});
