// Hermes has no Intl.supportedValuesOf.
import timeZoneNames from '@vvo/tzdb/time-zones-names.json';
import type { PickerOption } from '@/components';

/** Returns "New York" for `America/New_York`. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** Lists every time zone, starting with `preferredTimeZones`. */
export function buildTimeZoneOptions(preferredTimeZones: string[]): PickerOption<string>[] {
  const timeZones = new Set([...preferredTimeZones, ...timeZoneNames]);
  return Array.from(timeZones, (timeZone) => ({
    value: timeZone,
    label: getTimeZoneCity(timeZone),
    description: timeZone.includes('/') ? timeZone.split('/')[0] : undefined,
  }));
}
