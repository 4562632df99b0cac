import { expect, it } from 'vitest';
import { getClientAddress } from '../../src/http/client-address';

it.each([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:db8:1:2:aaaa:bbbb:cccc:dddd', '2001:db8:1:2::'],
  ['fe80::1%eth0', 'fe80::'],
  [undefined, 'unknown'],
])('maps ip %s to %s', (ip, expected) => {
  expect(getClientAddress({ ip })).toBe(expected);
});
