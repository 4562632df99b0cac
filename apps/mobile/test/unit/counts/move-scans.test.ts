import { buildCountScan } from '@spineout/logic/dev/sample-counts';
import { buildMovedScans } from '@/features/counts/move-scans';

function buildRejectedScan(increment) {
  return {
    ...buildCountScan('old-count', 'product', { increment }),
    id: 'item',
    createdAt: '2027-01-09T10:00:00.000Z',
  };
}

describe('buildMovedScans', () => {
  it('keeps the time of the original scan', () => {
    const [mutation] = buildMovedScans([buildRejectedScan(1)], 'new-count');

    expect(mutation.payload.occurredAt).toBe('2027-01-09T10:00:00.000Z');
  });

  it('omits a decrement of scans that stay in the original count', () => {
    expect(buildMovedScans([buildRejectedScan(-2)], 'new-count')).toEqual([]);
  });
});
