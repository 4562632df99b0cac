import { expect, it } from 'vitest';
import { calculateReorderQty } from '../src';

const DEFAULT_INPUT = {
  reorderLevel: 0,
  soldQty: 0,
  leadDays: 8,
  uncoveredQty: 0,
  availableQty: 0,
  onOrderQty: 0,
};

it.each([
  [{}, 0],
  [{ reorderLevel: 2, availableQty: 2 }, 1],
  [{ reorderLevel: 2, availableQty: 3 }, 0],
  [{ soldQty: 6, availableQty: 1 }, 2],
  [{ soldQty: 6, availableQty: 1, leadDays: 23 }, 5],
  [{ soldQty: 6, availableQty: 1, reorderLevel: 2 }, 4],
  [{ soldQty: 6, availableQty: 1, onOrderQty: 2 }, 0],
  [{ soldQty: -6, uncoveredQty: 2 }, 2],
  [{ availableQty: -3 }, 0],
  [{ reorderLevel: 50_000 }, 9_999],
])('calculates %j as %i', (overrides, expectedQty) => {
  const { leadDays, ...input } = { ...DEFAULT_INPUT, ...overrides };

  expect(calculateReorderQty(input, leadDays)).toBe(expectedQty);
});
