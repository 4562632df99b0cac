import { buildRegistration, PASSWORD } from '../../support';
import {
  buildAdminOutcomes,
  buildMemberOutcomes,
  buildPublicOutcomes,
  type HandlerCase,
  type OperationCase,
} from '../case-types';

export const operationCases: OperationCase[] = [
  {
    operationId: 'registerStore',
    prepareRequest: () => ({ body: buildRegistration() }),
    expected: buildPublicOutcomes('200'),
  },
  { operationId: 'getProfile', expected: buildMemberOutcomes('200') },
  {
    operationId: 'requestStoreDeletion',
    prepareRequest: () => ({ body: { password: PASSWORD } }),
    expected: buildAdminOutcomes('200'),
  },
  {
    operationId: 'cancelStoreDeletion',
    async prepareRequest({ admin }) {
      await admin.client.post('/store/deletion-request').send({ password: PASSWORD }).expect(200);
      return {};
    },
    expected: buildAdminOutcomes('204'),
  },
];

export const handlerCases: HandlerCase[] = [
  {
    table: 'stores',
    op: 'update',
    variant: 'of name',
    preparePayload: ({ admin }) => ({
      id: admin.storeId,
      changes: { name: 'Renamed store' },
      previousValues: { name: 'Test store' },
    }),
    expected: { admin: 'applied', staff: 'forbidden', otherStore: 'not_found' },
  },
  {
    table: 'stores',
    op: 'update',
    variant: 'of subscriptionEndsAt',
    preparePayload: ({ admin }) => ({
      id: admin.storeId,
      changes: { subscriptionEndsAt: '2099-01-01T00:00:00.000Z' },
    }),
    expected: { admin: 'invalid_item', staff: 'invalid_item', otherStore: 'invalid_item' },
  },
];
