import { useState } from 'react';
import { usePremiumGate } from '../../hooks/usePremiumGate';

export function useSheet() {
  const [isVisible, setIsVisible] = useState(false);
  return {
    openSheet: () => setIsVisible(true),
    sheetProps: { isVisible, onDismiss: () => setIsVisible(false) },
  };
}

/** The sheet of a premium layer. It opens without Premium while `isLayerOn`, so that the layer can be turned down or off. */
export function usePremiumLayerSheet(isLayerOn: boolean) {
  const { isPremium, requirePremium } = usePremiumGate();
  const { openSheet, sheetProps } = useSheet();

  /** The sheet would cover the Paywall, so it closes, and reopens after a purchase. */
  function requirePremiumInSheet(action: () => void) {
    if (!isPremium) {
      sheetProps.onDismiss();
    }
    requirePremium(() => {
      action();
      openSheet();
    });
  }

  return {
    isLocked: !isPremium,
    sheetProps,
    openSheet: isLayerOn ? openSheet : () => requirePremium(openSheet),
    requirePremium: requirePremiumInSheet,
  };
}
