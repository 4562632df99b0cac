import { describe, expect, it } from 'vitest';
import { buildProductSearchText, getFilingTitle, isSameLocation, splitSearchTerms } from '../src';

function isMatch(query, fields) {
  const searchText = buildProductSearchText({
    title: '',
    author: null,
    publisher: null,
    code: '9780306406157',
    ...fields,
  });
  return splitSearchTerms(query).every((term) => searchText.includes(term));
}

describe('product search text', () => {
  it.each([
    ['bronte', { author: 'Charlotte Brontë' }],
    ['nesbo', { author: 'Jo Nesbø' }],
    ['歴史', { title: '岩波新書の歴史' }],
    ['がいど', { title: 'ｶﾞｲﾄﾞブック' }],
    ['ＤＵＮＥ', { title: 'Dune' }],
    ["handmaid's", { title: 'The Handmaid’s Tale' }],
    ['penguin emma', { title: 'Emma', publisher: 'Penguin' }],
    ['the hobbit', { title: 'The Hobbit' }],
    ["'salem's", { title: "'Salem's Lot" }],
    ['978-0-306', {}],
    ['0-306-40615-2', {}],
  ])('matches "%s" in %o', (query, fields) => {
    expect(isMatch(query, fields)).toBe(true);
  });

  it('requires every term', () => {
    expect(isMatch('emma vintage', { title: 'Emma', publisher: 'Penguin' })).toBe(false);
  });

  it('distinguishes voiced from unvoiced kana', () => {
    expect(isMatch('かき', { title: 'かぎ' })).toBe(false);
  });
});

describe('getFilingTitle', () => {
  it.each([
    ['The Hobbit', 'Hobbit'],
    ["'Salem's Lot", "Salem's Lot"],
    ['「戦後」をよむ', '戦後」をよむ'],
    ['Theft', 'Theft'],
    ['A', 'A'],
  ])('files %s under %s', (title, expectedTitle) => {
    expect(getFilingTitle(title)).toBe(expectedTitle);
  });
});

describe('isSameLocation', () => {
  it('ignores case and outer spaces', () => {
    expect(isSameLocation(' window ', 'Window')).toBe(true);
  });
});
