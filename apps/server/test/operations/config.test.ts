import { expect, it } from 'vitest';
import { parseConfig } from '../../src/config';

const DATABASE_URL = 'postgres://localhost/spineout';

it('uses the default for a variable with an empty value', () => {
  expect(parseConfig({ DATABASE_URL, PORT: '' }).port).toBe(3000);
});

it.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://localhost/spineout'],
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['GRACE_DAYS', '-1'],
  ['RENEWAL_URL', 'http://store.example'],
])('names %s when its value is %s', (name, value) => {
  expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(`${name}:`);
});
