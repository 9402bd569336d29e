import { act, renderHook } from '@testing-library/react-native';
import type { LayoutChangeEvent } from 'react-native';
import { useFormAutoScroll } from '../useFormAutoScroll';

function createLayoutEvent(y: number, height: number) {
  return { nativeEvent: { layout: { y, height } } } as LayoutChangeEvent;
}

/** The form ends at 680, inside a viewport of 700. */
function renderAutoScroll() {
  const scrollToOffset = jest.fn();
  const { handleViewportLayout, scrollHandlers } = renderHook(() =>
    useFormAutoScroll(scrollToOffset),
  ).result.current;
  const setViewportHeight = (height: number) =>
    act(() => handleViewportLayout(createLayoutEvent(0, height)));
  const setFormHeight = (height: number) =>
    act(() => scrollHandlers.onLayout(createLayoutEvent(80, height)));
  const focusNote = () => act(() => scrollHandlers.onNoteFocusChange(true));
  setViewportHeight(700);
  setFormHeight(600);
  return { focusNote, scrollToOffset, setFormHeight, setViewportHeight };
}

describe('useFormAutoScroll', () => {
  it('reveals the end of the form when the keyboard shrinks the viewport', () => {
    const { focusNote, scrollToOffset, setViewportHeight } = renderAutoScroll();

    focusNote();
    setViewportHeight(400);

    expect(scrollToOffset.mock.calls).toEqual([[292]]);
  });

  it('scrolls further as the note grows', () => {
    const { focusNote, scrollToOffset, setFormHeight, setViewportHeight } =
      renderAutoScroll();
    focusNote();
    setViewportHeight(400);

    setFormHeight(624);

    expect(scrollToOffset).toHaveBeenLastCalledWith(316);
  });

  it('does not scroll while the note has no focus', () => {
    const { scrollToOffset, setViewportHeight } = renderAutoScroll();

    setViewportHeight(400);

    expect(scrollToOffset).not.toHaveBeenCalled();
  });
});
