import type { Services } from '@/platform/services';

/** The URL parameters that configure a simulated device. */
export interface DeviceOptions {
  /** Each device name has its own database, token, settings and controls. */
  device: string;
  platform: Services['platform'];
  /** BCP 47 tag. */
  locale: string;
  server: 'real' | 'fake';
}

export function parseDeviceOptions(search: string): DeviceOptions {
  const parameters = new URLSearchParams(search);
  return {
    device: parameters.get('device') ?? 'first',
    platform: parameters.get('platform') === 'android' ? 'android' : 'ios',
    locale: parameters.get('locale') ?? new Intl.DateTimeFormat().resolvedOptions().locale,
    server: parameters.get('server') === 'fake' ? 'fake' : 'real',
  };
}

export function buildDeviceUrl(options: Partial<DeviceOptions>): string {
  return `/?${new URLSearchParams(options).toString()}`;
}

/** Includes `server`, so that the fake server's token and rows never reach the real one. */
export function getStorageNamespace({ device, server }: DeviceOptions): string {
  return `spineout-${server}-${encodeURIComponent(device)}`;
}
