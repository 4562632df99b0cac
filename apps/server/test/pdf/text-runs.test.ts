import path from 'node:path';
import { expect, it } from 'vitest';
import { splitIntoRuns } from '../../src/pdf/text-runs';

it.each([
  ['Война и мир', 'NotoSans_400Regular.ttf'],
  ['直感の歴史', 'BIZUDPGothic_400Regular.ttf'],
  ['红楼梦', 'NotoSansSC_400Regular.ttf'],
  ['교보문고 御中', 'NotoSansKR_400Regular.ttf'],
])('sets all of %s in %s', (text, expectedFileName) => {
  const runs = splitIntoRuns(text, text);

  expect(runs.map(({ family }) => path.basename(family.regular))).toEqual([expectedFileName]);
});

it.each([
  ['עמוס עוז', ['עוז', ' ', 'עמוס']],
  ['ספר (12)', ['(12) ', 'ספר']],
  ['Gibran ألف ليلة', ['Gibran ', 'ليلة', ' ', 'ألف']],
])('orders the runs of %s from left to right', (text, expectedTexts) => {
  expect(splitIntoRuns(text, text).map((run) => run.text)).toEqual(expectedTexts);
});
