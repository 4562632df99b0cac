/** Returns the key under which spellings that differ in case or outer spaces are one location. */
export function getLocationKey(location: string | null): string {
  return (location ?? '').normalize('NFKC').trim().toLowerCase();
}

export function isSameLocation(first: string | null, second: string | null): boolean {
  return getLocationKey(first) === getLocationKey(second);
}
