import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { AppLauncher } from './src/AppLauncher';
import { createPlatformServices } from './src/platform/createPlatformServices';

const launcher = new AppLauncher(createPlatformServices());

function Root() {
  return <App launcher={launcher} />;
}

AppRegistry.registerComponent(appName, () => Root);
