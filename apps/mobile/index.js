// This polyfill must load before uuid, which calls crypto.getRandomValues.
import 'react-native-get-random-values';
import { useState } from 'react';
import { AppRegistry } from 'react-native';
import { App } from '@/App';
import { getDeviceLocale } from '@/platform/native/locale';
import { createNativeServices } from '@/platform/native/native-services';
import { name as appName } from './app.json';

// Babel replaces the variable with its value at build time.
const nativeServices = createNativeServices(process.env.SPINEOUT_API_URL);

function Root() {
  // After a language change, Android mounts a new root in the same JavaScript runtime.
  const [services] = useState(() => ({ ...nativeServices, locale: getDeviceLocale() }));
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
