import { useNavigationState, useRoute } from '@react-navigation/native';
import type { PaletteName } from '../theme/colors';
import type { RootStackParamList, StackScreenProps } from './routes';

type HelpRoute = StackScreenProps<'Help'>['route'];

/** Returns the palette of the Help route at or below the current route in the stack. */
export function useRoutePalette(): PaletteName {
  const { key } = useRoute();
  return useNavigationState<RootStackParamList, PaletteName>(({ routes }) => {
    const routeIndex = routes.findIndex(route => route.key === key);
    const helpRoute = routes
      .slice(0, routeIndex + 1)
      .find((route): route is HelpRoute => route.name === 'Help');
    return helpRoute?.params?.palette ?? 'default';
  });
}
