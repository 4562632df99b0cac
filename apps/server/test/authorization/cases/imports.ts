import { createProduct } from '../../support';
import { buildAdminOutcomes, type OperationCase, type TargetStore } from '../case-types';

async function prepareUpload({ admin }: TargetStore) {
  const { code } = await createProduct(admin);
  return { file: `Barcode,Title,Qty,Date\n${code},Renamed,1,2030-02-28\n` };
}

const expected = { ...buildAdminOutcomes('200'), inactive: '403 subscription_inactive' };

export const operationCases: OperationCase[] = [
  { operationId: 'importProducts', prepareRequest: prepareUpload, expected },
  { operationId: 'importSales', prepareRequest: prepareUpload, expected },
  {
    operationId: 'exportCsv',
    prepareRequest: () => ({ path: '/exports/products' }),
    expected: buildAdminOutcomes('200'),
  },
];
