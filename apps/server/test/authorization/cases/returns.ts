import { buildFieldUpdate } from '@spineout/logic';
import { buildReturnInsert } from '@spineout/logic/dev/sample-returns';
import { randomUUID } from 'node:crypto';
import { createProduct } from '../../support';
import { createSupplier } from '../../support/orders';
import { createReturnLine } from '../../support/returns';
import {
  buildMemberOutcomes,
  defineCase,
  type HandlerCase,
  type OperationCase,
} from '../case-types';

export const operationCases: OperationCase[] = [
  {
    operationId: 'downloadReturnNotePdf',
    prepareRequest: async ({ admin }) => ({
      path: `/supplier-returns/${(await createReturnLine(admin)).returnId}/pdf`,
    }),
    expected: { ...buildMemberOutcomes('200'), otherStore: '404 not_found' },
  },
  {
    operationId: 'renderLabelsPdf',
    prepareRequest: async ({ admin }) => ({
      body: {
        sheetName: 'a4_21',
        startIndex: 0,
        lines: [{ productId: (await createProduct(admin)).id, qty: 1 }],
      },
    }),
    expected: {
      ...buildMemberOutcomes('200'),
      otherStore: '404 not_found',
      inactive: '403 subscription_inactive',
    },
  },
];

export const handlerCases: HandlerCase[] = [
  defineCase(
    'supplier_returns',
    'insert',
    createSupplier,
    ({ id }) => buildReturnInsert(id).payload,
  ),
  defineCase('supplier_returns', 'update', createReturnLine, ({ returnId }) => ({
    id: returnId,
    changes: { status: 'cancelled' },
  })),
  defineCase('return_lines', 'insert', createReturnLine, (line) => ({ ...line, id: randomUUID() })),
  defineCase('return_lines', 'update', createReturnLine, (line) =>
    buildFieldUpdate(line, { qty: 1 }),
  ),
  defineCase('return_lines', 'delete', createReturnLine, ({ id }) => ({ id }), {
    otherStore: 'applied',
  }),
  defineCase(
    'return_confirmations',
    'insert',
    createReturnLine,
    ({ id, qty, returnId }) => ({ returnId, expectedLines: [{ id, qty }] }),
    { staff: 'forbidden' },
  ),
];
