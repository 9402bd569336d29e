import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, useLayoutEffect } from 'react';
import { TouchDelay } from '../components/layout/TouchDelay';
import { PaletteContext } from '../hooks/usePalette';
import { CalibrationRoute, PremiumRoute } from './PremiumRoute';
import { HIDDEN_SYSTEM_BAR_OPTIONS } from './screenOptions';
import { useRoutePalette } from './useRoutePalette';

/**
 * Gives the route its palette, and starts the touch delay whenever the route
 * comes to the top, by a push or by going back.
 */
function RouteFrame({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const palette = useRoutePalette();

  useLayoutEffect(() => {
    if (palette === 'sleep') {
      navigation.setOptions(HIDDEN_SYSTEM_BAR_OPTIONS);
    }
  }, [navigation, palette]);

  return (
    <PaletteContext value={palette}>
      {children}
      {isFocused && <TouchDelay />}
    </PaletteContext>
  );
}

export function renderRoute({ children }: PropsWithChildren) {
  return <RouteFrame>{children}</RouteFrame>;
}

export function renderPremiumRoute({ children }: PropsWithChildren) {
  return (
    <RouteFrame>
      <PremiumRoute>{children}</PremiumRoute>
    </RouteFrame>
  );
}

export function renderCalibrationRoute({ children }: PropsWithChildren) {
  return (
    <RouteFrame>
      <CalibrationRoute>{children}</CalibrationRoute>
    </RouteFrame>
  );
}
