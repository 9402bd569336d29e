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

interface ScrollViewport {
  scrollView: ScrollView | null;
  /** An ancestor of the fields that scrolls with them. */
  content: View | null;
  /** The position of `content` in `scrollView`. */
  contentY: number;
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
    const { scrollView, content, contentY, offsetY } = getViewport();
    if (!content) {
      return;
    }
    // Unlike a position in the window, this one does not wait for the native scroll offset.
    focusedFieldRef.current?.measureLayout(content, (_x, y, _width, height) => {
      const minOffsetY =
        contentY + y + height + sizes.scrollFade - viewportHeight;
      if (offsetY < minOffsetY) {
        scrollView?.scrollTo({ y: minOffsetY, animated: false });
      }
    });
  }, [getViewport, viewportHeight]);

  // The keyboard changes the height of the viewport after the field has received the focus.
  useEffect(revealFocusedField, [revealFocusedField]);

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
