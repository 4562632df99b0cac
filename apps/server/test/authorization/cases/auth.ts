import { PASSWORD } from '../../support';
import { buildMemberOutcomes, buildPublicOutcomes, type OperationCase } from '../case-types';

export const operationCases: OperationCase[] = [
  {
    operationId: 'createSession',
    prepareRequest: ({ admin }) => ({ body: { email: admin.email, password: PASSWORD } }),
    expected: buildPublicOutcomes('200'),
  },
  { operationId: 'deleteSession', expected: buildMemberOutcomes('204') },
  {
    operationId: 'changePassword',
    prepareRequest: () => ({ body: { currentPassword: PASSWORD, newPassword: 'new-password' } }),
    expected: buildMemberOutcomes('204'),
  },
  {
    operationId: 'acceptSignInCode',
    async prepareRequest({ admin, staff }) {
      const { body } = await admin.client.post(`/members/${staff.id}/sign-in-code`);
      return { body: { signInCode: body.signInCode, newPassword: 'new-password' } };
    },
    expected: buildPublicOutcomes('200'),
  },
];
