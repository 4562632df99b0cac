import { buildAccount, createInvite } from '../../support';
import { buildAdminOutcomes, buildPublicOutcomes, type OperationCase } from '../case-types';

export const operationCases: OperationCase[] = [
  {
    operationId: 'createInvite',
    prepareRequest: () => ({ body: { role: 'admin' } }),
    expected: { ...buildAdminOutcomes('200'), inactive: '403 subscription_inactive' },
  },
  {
    operationId: 'listInvites',
    async prepareRequest({ admin }) {
      await createInvite(admin);
      return {};
    },
    expected: buildAdminOutcomes('200'),
  },
  {
    operationId: 'revokeInvite',
    prepareRequest: async ({ admin }) => ({ path: `/invites/${(await createInvite(admin)).id}` }),
    expected: { ...buildAdminOutcomes('204'), otherStore: '404 not_found' },
  },
  {
    operationId: 'acceptInvite',
    async prepareRequest({ admin }) {
      const { inviteCode } = await createInvite(admin);
      return { body: buildAccount({ inviteCode }) };
    },
    expected: buildPublicOutcomes('200'),
  },
];
