import { TurboModuleRegistry, type TurboModule } from 'react-native';

const DEV_SERVER_PORT = 3000;
const HTTP_HOSTNAME_PATTERN = /^https?:\/\/([^:/]+)/;

interface SourceCodeModule extends TurboModule {
  getConstants: () => { scriptURL: string };
}

/**
 * A release build always has `configuredApiUrl`. A debug build without one uses the host that
 * served its bundle, which is the development computer's address as seen from the device.
 */
export function resolveApiUrl(configuredApiUrl: string | undefined): string {
  if (configuredApiUrl) return configuredApiUrl.replace(/\/+$/, '');

  const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
  const metroHostname = HTTP_HOSTNAME_PATTERN.exec(sourceCode.getConstants().scriptURL)?.[1];
  return `http://${metroHostname ?? 'localhost'}:${DEV_SERVER_PORT}`;
}
