import {
  DarkTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { OverlayHost } from '../components/overlays/OverlayHost';
import { useLayoutDirection } from '../hooks/useLocale';
import { useServices } from '../hooks/useServices';
import { DirectionMismatchDialog } from '../screens/language';
import { colors } from '../theme/colors';
import { RootNavigator } from './RootNavigator';
import type { RootStackParamList } from './routes';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

const REMINDER_TABS = { bedtime: 'Home', streak: 'Programs' } as const;

export function AppNavigation() {
  const { reminderScheduler } = useServices();
  const direction = useLayoutDirection();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) {
      return;
    }
    return reminderScheduler.addPressListener(kind => {
      navigationRef.navigate(
        'Tabs',
        { screen: REMINDER_TABS[kind] },
        { pop: true },
      );
    });
  }, [isReady, navigationRef, reminderScheduler]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      direction={direction}
      onReady={() => setIsReady(true)}
    >
      <OverlayHost>
        <RootNavigator />
        <DirectionMismatchDialog />
      </OverlayHost>
    </NavigationContainer>
  );
}
