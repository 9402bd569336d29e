import { createContext, useCallback, useEffect, useMemo, useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { sizes } from '../../theme/layout';

interface FieldReveal {
  /** The tallest field that fits above the keyboard. */
  maxFieldHeight: number;
  /** Keeps `field` in view from now on. Call it again when the field grows, and with null on blur. */
  revealField(field: View | null): void;
}

/** Lets a multiline `TextField` ask the enclosing `ScrollFrame` to keep it above the keyboard. */
export const FieldRevealContext = createContext<FieldReveal>({
  maxFieldHeight: Infinity,
  revealField() {},
});

export interface ScrollViewport {
  scrollView: ScrollView | null;
  /** Has the bounds of `scrollView`. */
  frame: View | null;
  offsetY: number;
}

/**
 * iOS does not scroll when a focused field grows. A field that is wholly in view
 * keeps its own caret visible, so it is enough to reveal its bottom edge.
 */
export function useFieldReveal(
  viewportHeight: number,
  getViewport: () => ScrollViewport,
) {
  const focusedFieldRef = useRef<View | null>(null);

  const revealFocusedField = useCallback(() => {
    const { scrollView, frame, offsetY } = getViewport();
    focusedFieldRef.current?.measureInWindow(
      (_fieldX, fieldY, _fieldWidth, fieldHeight) =>
        frame?.measureInWindow((_frameX, frameY, _frameWidth, frameHeight) => {
          const hiddenHeight =
            fieldY + fieldHeight + sizes.scrollFade - (frameY + frameHeight);
          if (hiddenHeight > 0) {
            scrollView?.scrollTo({
              y: offsetY + hiddenHeight,
              animated: false,
            });
          }
        }),
    );
  }, [getViewport]);

  // The keyboard changes the height of the viewport after the field has received the focus.
  useEffect(revealFocusedField, [revealFocusedField, viewportHeight]);

  return useMemo<FieldReveal>(
    () => ({
      maxFieldHeight:
        viewportHeight > 0 ? viewportHeight - sizes.scrollFade : Infinity,
      revealField(field) {
        focusedFieldRef.current = field;
        revealFocusedField();
      },
    }),
    [revealFocusedField, viewportHeight],
  );
}
