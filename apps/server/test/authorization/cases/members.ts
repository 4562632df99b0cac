import { buildAdminOutcomes, buildMemberOutcomes, type OperationCase } from '../case-types';

export const operationCases: OperationCase[] = [
  { operationId: 'listMembers', expected: buildMemberOutcomes('200') },
  {
    operationId: 'updateMember',
    prepareRequest: ({ staff }) => ({ path: `/members/${staff.id}`, body: { role: 'admin' } }),
    expected: {
      ...buildAdminOutcomes('200'),
      otherStore: '404 not_found',
      inactive: '403 subscription_inactive',
    },
  },
  {
    operationId: 'issueSignInCode',
    prepareRequest: ({ admin }) => ({ path: `/members/${admin.id}/sign-in-code` }),
    expected: { ...buildAdminOutcomes('200'), otherStore: '404 not_found' },
  },
];
