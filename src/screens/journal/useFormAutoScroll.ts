import { useEffect, useEffectEvent, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { spacing } from '../../theme/layout';

export interface FormScrollHandlers {
  /** The form's parent must start at the top of the scroll content. */
  onLayout(event: LayoutChangeEvent): void;
  onNoteFocusChange(isFocused: boolean): void;
}

/**
 * While the note has focus, keeps the end of the form above the keyboard.
 * The system reveals at most the input, without its counter and the Save button.
 */
export function useFormAutoScroll(scrollToOffset: (offset: number) => void) {
  const [isNoteFocused, setIsNoteFocused] = useState(false);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [formEndY, setFormEndY] = useState(0);
  const targetOffset = formEndY + spacing.md - viewportHeight;

  const applyOffset = useEffectEvent(scrollToOffset);
  useEffect(() => {
    if (isNoteFocused && targetOffset > 0) {
      applyOffset(targetOffset);
    }
  }, [isNoteFocused, targetOffset]);

  function handleViewportLayout({ nativeEvent }: LayoutChangeEvent) {
    setViewportHeight(nativeEvent.layout.height);
  }

  const scrollHandlers: FormScrollHandlers = {
    onLayout: ({ nativeEvent: { layout } }) =>
      setFormEndY(layout.y + layout.height),
    onNoteFocusChange: setIsNoteFocused,
  };

  return { handleViewportLayout, scrollHandlers };
}
