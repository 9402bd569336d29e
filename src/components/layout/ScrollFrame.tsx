import {
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewProps,
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { breakpoints } from '../../theme/breakpoints';
import { sizes } from '../../theme/layout';
import { ScrollFade } from './ScrollFade';
import { FieldRevealContext, useFieldReveal } from './useFieldReveal';

export interface ScrollFrameProps extends PropsWithChildren {
  header?: ReactNode;
  footer?: ReactNode;
  /** Takes the height of the content, as a sheet does, instead of filling the parent. */
  isContentSized?: boolean;
  /** Identifies the current step. A new step scrolls back to the top. */
  stepKey?: string | number;
  /** The color that the content fades into at its bottom edge. */
  fadeColor?: string;
  /** Shows an arrow in this color until overflowing content has been scrolled. */
  arrowColor?: string;
  contentStyle?: StyleProp<ViewStyle>;
  onScroll?(offsetY: number): void;
}

function useMeasuredHeight() {
  const [height, setHeight] = useState(0);
  const handleLayout = ({ nativeEvent }: LayoutChangeEvent) =>
    setHeight(Math.ceil(nativeEvent.layout.height));
  return [height, handleLayout] as const;
}

/**
 * Scrolls `children` between a fixed header and footer. When those leave too little
 * space, an outer scroll view moves all three instead, so that nothing is remounted.
 */
export function ScrollFrame({
  header,
  footer,
  isContentSized = false,
  stepKey,
  fadeColor,
  arrowColor,
  contentStyle,
  onScroll,
  children,
}: ScrollFrameProps) {
  const minViewportHeight =
    useWindowDimensions().height * breakpoints.minScrollHeightRatio;
  const [frameHeight, handleFrameLayout] = useMeasuredHeight();
  const [headerHeight, handleHeaderLayout] = useMeasuredHeight();
  const [footerHeight, handleFooterLayout] = useMeasuredHeight();
  const [contentHeight, handleContentLayout] = useMeasuredHeight();
  // The indicator cannot be tinted amber.
  const hasScrollIndicator = usePalette() !== 'sleep';
  const [isAtTop, setIsAtTop] = useState(true);
  const freeHeight = frameHeight - headerHeight - footerHeight;
  const isOverflowing =
    frameHeight > 0 && contentHeight > freeHeight + sizes.scrollFade / 2;
  const isCramped =
    isOverflowing &&
    freeHeight < minViewportHeight &&
    headerHeight + footerHeight > frameHeight * breakpoints.maxFixedHeightRatio;
  const isMeasuringContent = isContentSized && contentHeight === 0;
  const frameStyle = isContentSized
    ? [
        styles.shrinking,
        !isMeasuringContent && {
          height: headerHeight + contentHeight + footerHeight,
        },
      ]
    : styles.fill;
  const sectionStyle =
    isCramped || isMeasuringContent ? styles.growing : styles.fill;

  const outerScrollViewRef = useRef<ScrollView>(null);
  const innerScrollViewRef = useRef<ScrollView>(null);
  const scrollViewRef = isCramped ? outerScrollViewRef : innerScrollViewRef;
  const contentRef = useRef<View>(null);
  const offsetYRef = useRef(0);
  const contentY = isCramped ? headerHeight : 0;

  // The scroll view that takes over starts at its top, as does a new step.
  useEffect(() => {
    offsetYRef.current = 0;
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollViewRef, stepKey]);

  const fieldReveal = useFieldReveal(
    isCramped ? frameHeight : freeHeight,
    useCallback(
      () => ({
        scrollView: scrollViewRef.current,
        content: contentRef.current,
        contentY,
        offsetY: offsetYRef.current,
      }),
      [contentY, scrollViewRef],
    ),
  );

  function getScrollProps(isActive: boolean): ScrollViewProps {
    return {
      scrollEnabled: isActive,
      keyboardShouldPersistTaps: 'handled',
      alwaysBounceVertical: false,
      showsVerticalScrollIndicator: hasScrollIndicator,
      scrollEventThrottle: 16,
      onScroll({ nativeEvent: { contentOffset } }) {
        if (isActive) {
          offsetYRef.current = contentOffset.y;
          setIsAtTop(contentOffset.y <= 0);
          onScroll?.(contentOffset.y);
        }
      },
    };
  }

  const fade = fadeColor ? (
    <ScrollFade
      color={fadeColor}
      arrowColor={isOverflowing && isAtTop ? arrowColor : undefined}
    />
  ) : null;

  return (
    <View style={frameStyle} onLayout={handleFrameLayout}>
      <ScrollView
        {...getScrollProps(isCramped)}
        ref={outerScrollViewRef}
        contentContainerStyle={sectionStyle}
      >
        <View onLayout={handleHeaderLayout}>{header}</View>
        <View style={sectionStyle}>
          <ScrollView
            {...getScrollProps(!isCramped)}
            ref={innerScrollViewRef}
            contentContainerStyle={styles.growing}
          >
            <View
              ref={contentRef}
              style={contentStyle}
              onLayout={handleContentLayout}
            >
              <FieldRevealContext value={fieldReveal}>
                {children}
              </FieldRevealContext>
            </View>
          </ScrollView>
          {!isCramped && fade}
        </View>
        <View onLayout={handleFooterLayout}>{footer}</View>
      </ScrollView>
      {isCramped && fade}
    </View>
  );
}

const styles = StyleSheet.create({
  // Yoga keeps the measured flex basis of a view that changes from `growing` to `fill`.
  // Without `flexShrink`, a long sheet would neither scroll nor show its footer on a phone.
  fill: { flex: 1, flexShrink: 1 },
  growing: { flexGrow: 1 },
  shrinking: { flexShrink: 1 },
});
