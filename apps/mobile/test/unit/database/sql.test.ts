import { buildSubstringPattern } from '@/database/sql';
import { createLibsqlDriver } from '../../fakes/libsql-driver';

describe('buildSubstringPattern', () => {
  it.each([
    ['m*a*s*h', 'a*s', 1],
    ['atlas', 'a*s', 0],
    ['who?', 'o?', 1],
    ['whom', 'o?', 0],
    ['poems [large print]', '[large', 1],
    ['poems', '[a-z]', 0],
    ['のるうぇいの森', 'の森', 1],
  ])('matches %s against the literal term %s with result %i', async (text, term, isMatch) => {
    const connection = await createLibsqlDriver().openDatabase('test.sqlite');

    const rows = await connection.execute('SELECT ? GLOB ? AS isMatch', [
      text,
      buildSubstringPattern(term),
    ]);

    expect(rows).toEqual([{ isMatch }]);
  });
});
