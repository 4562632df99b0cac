import { randomUUID } from 'node:crypto';
import { startCount } from '../../support/counts';
import { buildAdminOutcomes, type HandlerCase, type OperationCase } from '../case-types';

const ADMIN_ONLY_OUTCOMES = { admin: 'applied', staff: 'forbidden', otherStore: 'not_found' };

export const operationCases: OperationCase[] = [
  {
    operationId: 'applyCount',
    prepareRequest: async ({ admin }) => ({
      path: `/counts/${(await startCount(admin)).countId}/apply`,
      body: { zeroUncounted: true },
    }),
    expected: {
      ...buildAdminOutcomes('200'),
      otherStore: '404 not_found',
      inactive: '403 subscription_inactive',
    },
  },
];

export const handlerCases: HandlerCase[] = [
  {
    table: 'counts',
    op: 'insert',
    preparePayload: () => ({ id: randomUUID(), name: 'Year-end count' }),
    expected: { ...ADMIN_ONLY_OUTCOMES, otherStore: 'applied' },
  },
  {
    table: 'counts',
    op: 'update',
    preparePayload: async ({ admin }) => ({
      id: (await startCount(admin)).countId,
      changes: { status: 'review' },
      previousValues: { status: 'open' },
    }),
    expected: ADMIN_ONLY_OUTCOMES,
  },
  {
    table: 'count_lines',
    op: 'update',
    preparePayload: async ({ admin }) => ({ ...(await startCount(admin)), increment: 1 }),
    expected: { admin: 'applied', staff: 'applied', otherStore: 'not_found' },
  },
  {
    table: 'count_recounts',
    op: 'insert',
    preparePayload: ({ admin }) => startCount(admin),
    expected: ADMIN_ONLY_OUTCOMES,
  },
  {
    table: 'count_exclusions',
    op: 'update',
    preparePayload: async ({ admin }) => ({ ...(await startCount(admin)), isExcluded: true }),
    expected: ADMIN_ONLY_OUTCOMES,
  },
];
