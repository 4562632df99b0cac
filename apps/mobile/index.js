// This polyfill must load before uuid, which calls crypto.getRandomValues.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from '@/App';
import { createNativeServices } from '@/platform/native/native-services';
import { name as appName } from './app.json';

// Babel replaces the variable with its value at build time.
const services = createNativeServices(process.env.SPINEOUT_API_URL);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
