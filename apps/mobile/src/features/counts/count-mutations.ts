import type { Count, CountStatus, Mutation } from '@spineout/logic';

type IncrementPayload = Extract<Mutation, { table: 'count_lines' }>['payload'];
type ExclusionPayload = Extract<Mutation, { table: 'count_exclusions' }>['payload'];

export function buildIncrement(payload: IncrementPayload): Mutation {
  return { table: 'count_lines', op: 'update', payload };
}

export function buildExclusion(payload: ExclusionPayload): Mutation {
  return { table: 'count_exclusions', op: 'update', payload };
}

export function buildStatusUpdate(count: Count, status: Exclude<CountStatus, 'applied'>): Mutation {
  return {
    table: 'counts',
    op: 'update',
    payload: { id: count.id, changes: { status }, previousValues: { status: count.status } },
  };
}

/** Resets the lines of `productIds`, and reopens the count so that staff can scan them again. */
export function buildRecounts(count: Count, productIds: string[]): Mutation[] {
  const recounts = productIds.map((productId): Mutation => ({
    table: 'count_recounts',
    op: 'insert',
    payload: { countId: count.id, productId },
  }));
  return count.status === 'open' ? recounts : [...recounts, buildStatusUpdate(count, 'open')];
}

/** Moves a misplaced product from `location` to the location that is being counted. */
export function buildMoveToScope(
  count: Count,
  productId: string,
  location: string | null,
): Mutation {
  return {
    table: 'products',
    op: 'update',
    payload: {
      id: productId,
      changes: { location: count.scopeLocation },
      previousValues: { location },
    },
  };
}
