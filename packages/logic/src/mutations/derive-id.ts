import { parse as parseUuid, v5 as uuidV5 } from 'uuid';

const ID_NAMESPACE = parseUuid('6f1c0b52-8a0e-4d57-9f43-2b7e5d9c31a8');

/** Returns the same UUID for the same `parts`, so the phone and the server create the same row. */
export function deriveId(...parts: string[]): string {
  return uuidV5(parts.join('/'), ID_NAMESPACE);
}
