import { NavigationContainer } from '@react-navigation/native';
import { OverlayHost } from '../../src/components/overlays/OverlayHost';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import type { RootStackParamList } from '../../src/navigation/routes';
import type { TestOptions } from './createTestServices';
import { renderComponent } from './renderApp';

type StackRoute = {
  [Name in keyof RootStackParamList]: {
    name: Name;
    params?: RootStackParamList[Name];
  };
}[keyof RootStackParamList];

/** Renders the navigator with `routes` as its stack, which saves rendering the screens that lead there. */
export function renderRoutes(routes: StackRoute[], options?: TestOptions) {
  return renderComponent(
    <NavigationContainer initialState={{ routes }}>
      <OverlayHost>
        <RootNavigator />
      </OverlayHost>
    </NavigationContainer>,
    options,
  );
}
