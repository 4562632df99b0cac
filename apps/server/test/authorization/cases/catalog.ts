import { catalogBooks } from '../../../src/database/schema';
import { buildMemberOutcomes, type OperationCase } from '../case-types';

export const operationCases: OperationCase[] = [
  {
    operationId: 'lookUpIsbn',
    async prepareRequest({ server }) {
      await server.database.insert(catalogBooks).values({ isbn: '9780306406157', title: 'Emma' });
      return { path: '/lookup/isbn/9780306406157' };
    },
    expected: buildMemberOutcomes('200'),
  },
];
