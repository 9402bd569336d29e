import { useCallback, useState } from 'react';
import type { OverlayControlProps } from '../../../components/overlays/Overlay';

type MenuStep =
  'options' | 'rename' | 'update' | 'move' | 'newFolder' | 'delete';

export interface Menu<Target = unknown> {
  /** The list item whose menu was opened last. It outlives a close, for the closing animation. */
  target: Target | null;
  openMenu(target: Target): void;
  /** Shows the sheet or dialog of `step` in place of the current one. */
  showStep(step: MenuStep): void;
  closeMenu(): void;
  getOverlayProps(step: MenuStep): OverlayControlProps;
}

/** Holds the menu state outside the list's rows, which are recycled. */
export function useMenu<Target>(): Menu<Target> {
  const [target, setTarget] = useState<Target | null>(null);
  const [visibleStep, setVisibleStep] = useState<MenuStep | null>(null);

  // Stable, so that opening a menu does not re-render the memoized rows.
  const openMenu = useCallback((nextTarget: Target) => {
    setTarget(nextTarget);
    setVisibleStep('options');
  }, []);

  function closeMenu() {
    setVisibleStep(null);
  }

  return {
    target,
    openMenu,
    showStep: setVisibleStep,
    closeMenu,
    getOverlayProps: step => ({
      isVisible: step === visibleStep,
      onDismiss: closeMenu,
    }),
  };
}
