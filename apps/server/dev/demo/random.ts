import { appendCheckDigit } from '@spineout/logic';
import { hash } from 'node:crypto';

/** Returns a uniformly distributed number in [0, 1) that depends only on `seedParts`. */
export function getSeededRandom(...seedParts: (string | number)[]): number {
  return hash('sha256', seedParts.join('/'), 'buffer').readUInt32BE() / 2 ** 32;
}

/** Returns a valid EAN-13 that depends only on its arguments. It is not the title's real ISBN. */
export function generateDemoCode(prefix: string, title: string): string {
  const bodyLength = 12 - prefix.length;
  const body = Math.floor(getSeededRandom('code', title) * 10 ** bodyLength);
  return appendCheckDigit(prefix + String(body).padStart(bodyLength, '0'));
}
