import { allowEmailBreaks, preventJapaneseBreaks, preventRangeBreaks } from '@/i18n/line-breaks';

it.each([
  ['a date', '2月8日 Harbor Books', '2+月+8+日 Harbor Books'],
  ['a sentence ending', 'この操作は元には戻せません。', 'この操作は元には戻+せ+ま+せ+ん+。'],
  ['a phrase ending', '発注 No.2 · 一部入荷', '発注 No.2 · 一+部+入+荷'],
  ['an honorific prefix to its verb', 'あとでお試しください。', 'あとでお+試+し+く+だ+さ+い+。'],
  ['a katakana word', 'Bluetoothスキャナー', 'Bluetoothス+キ+ャ+ナ+ー'],
  ['nothing in English', 'Due Feb 8.', 'Due Feb 8.'],
])('preventJapaneseBreaks joins %s', (_description, text, expectedText) => {
  expect(preventJapaneseBreaks(text).replace(/\u2060/g, '+')).toBe(expectedText);
});

it('allowEmailBreaks adds breaks only inside an address', () => {
  const text = allowEmailBreaks('After 4.30: a.b@shop.example');

  expect(text.replace(/\u200B/g, '|')).toBe('After 4.30: a|.b|@shop|.example');
});

it('preventRangeBreaks joins a range of letters', () => {
  expect(preventRangeBreaks('Fiction M–Z').replace(/\u2060/g, '+')).toBe('Fiction M+–+Z');
});
