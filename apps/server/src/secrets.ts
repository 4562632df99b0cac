import { hash, randomBytes, randomInt } from 'node:crypto';

// Omits the characters that look alike: 0 and O, 1, I and L, and U and V.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTWXYZ';
const CODE_GROUP_COUNT = 3;
const CODE_GROUP_LENGTH = 4;

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** For random secrets. Passwords use `hashPassword`. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret);
}

/** Returns a code that can be read aloud and typed, such as `K7QM-2XHD-9RTB`. */
export function generateSingleUseCode(): string {
  return Array.from({ length: CODE_GROUP_COUNT }, generateCodeGroup).join('-');
}

/** Ignores letter case, character width, spaces and hyphens. */
export function hashSingleUseCode(code: string): string {
  return hashSecret(
    code
      .normalize('NFKC')
      .toUpperCase()
      .replaceAll(/[\s\p{Dash}ー]/gu, ''),
  );
}

function generateCodeGroup(): string {
  const generateCharacter = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({ length: CODE_GROUP_LENGTH }, generateCharacter).join('');
}
