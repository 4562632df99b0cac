import { buildProductInsert, createProduct } from '../../support';
import { buildMemberOutcomes, type OperationCase } from '../case-types';

export const operationCases: OperationCase[] = [
  {
    operationId: 'pullChanges',
    async prepareRequest({ admin }) {
      await createProduct(admin);
      return {};
    },
    expected: buildMemberOutcomes('200'),
  },
  {
    operationId: 'pushItems',
    prepareRequest: () => ({ body: { items: [buildProductInsert()] } }),
    expected: { ...buildMemberOutcomes('200'), inactive: '403 subscription_inactive' },
  },
];
