// The entry file of debug builds: the phone's services, with a fake store.
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { AppLauncher } from '../src/AppLauncher';
import { createPlatformServices } from '../src/platform/createPlatformServices';
import { FakeBilling } from './FakeBilling';

const platformServices = createPlatformServices();
const launcher = new AppLauncher({
  ...platformServices,
  billing: new FakeBilling(platformServices.clock),
});

function Root() {
  return <App launcher={launcher} />;
}

AppRegistry.registerComponent(appName, () => Root);
