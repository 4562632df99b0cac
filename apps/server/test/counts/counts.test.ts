import { describe, expect, it } from 'vitest';
import {
  applyItems,
  collectRows,
  getOutcome,
  pullPage,
  pullPages,
  pullRows,
  startTestStore,
} from '../support';
import { buildScan, postApply, startCount } from '../support/counts';

async function startCountOfEight() {
  const { admin } = await startTestStore();
  const lineKey = await startCount(admin);
  const scan = buildScan(lineKey, 8);
  await applyItems(admin, [scan]);
  return { admin, scan, ...lineKey };
}

it('counts a repeated push once', async () => {
  const { admin, scan } = await startCountOfEight();

  await applyItems(admin, [scan]);

  expect(await pullRows(admin, 'count_lines')).toMatchObject([{ expected: 10, counted: 8 }]);
});

describe('POST /counts/{id}/apply', () => {
  it('returns the applied count and its totals', async () => {
    const { admin, countId } = await startCountOfEight();

    const { body } = await postApply(admin, countId, { expectedCountedTotal: 8 });

    expect(body).toMatchObject({
      count: { status: 'applied', varianceAmount: -1200 },
      adjustedLineCount: 1,
      netAmount: -1200,
    });
  });

  it('adjusts stock once for two concurrent requests', async () => {
    const { admin, countId } = await startCountOfEight();

    await Promise.all([
      postApply(admin, countId).expect(200),
      postApply(admin, countId).expect(200),
    ]);

    const movements = await pullRows(admin, 'stock_movements');
    expect(movements.filter(({ refId }) => refId === countId)).toMatchObject([{ delta: -2 }]);
  });

  it('answers 409 when expectedCountedTotal is stale', async () => {
    const { admin, countId } = await startCountOfEight();

    const response = await postApply(admin, countId, { expectedCountedTotal: 7 });

    expect(getOutcome(response)).toBe('409 count_changed');
  });
});

describe('first sync', () => {
  it('includes the lines of an open count in the first page', async () => {
    const { admin } = await startCountOfEight();

    expect((await pullPage(admin)).changes.count_lines).toHaveLength(1);
  });

  it('defers the lines of an applied count to the history page', async () => {
    const { admin, countId } = await startCountOfEight();
    await postApply(admin, countId);

    const pages = await pullPages(admin);

    expect(pages.map((page) => collectRows([page], 'count_lines').length)).toEqual([0, 1]);
  });
});
