import { expect, it } from 'vitest';
import { wrapParagraph } from '../../src/pdf/line-wrapping';

it.each([
  ['at spaces', 'War and Peace', ['War and', 'Peace']],
  ['inside a word that exceeds maxWidth', 'Middlemarch', ['Middlem', 'arch']],
  ['between Thai words', 'ประเทศภาษา', ['ประเทศ', 'ภาษา']],
  ['with no line that starts with a full stop', '吾輩は猫である。', ['吾輩は猫であ', 'る。']],
])('wraps %s', (_description, paragraph, expectedLines) => {
  expect(wrapParagraph(paragraph, 7, (text) => text.length)).toEqual(expectedLines);
});
