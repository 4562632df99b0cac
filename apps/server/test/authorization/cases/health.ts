import { buildPublicOutcomes, type OperationCase } from '../case-types';

export const operationCases: OperationCase[] = [
  { operationId: 'getHealth', expected: buildPublicOutcomes('200') },
];
