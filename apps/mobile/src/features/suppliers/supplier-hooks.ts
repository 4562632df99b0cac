import type { Supplier } from '@spineout/logic';
import type { UseQueryResult } from '@tanstack/react-query';
import { selectRows } from '@/database/row-reader';
import { useLocalQuery } from '@/features/session/useLocalQuery';

export function useSuppliers(): UseQueryResult<Supplier[]> {
  return useLocalQuery({
    queryKey: ['suppliers'],
    tables: ['suppliers'],
    read: (executor) => selectRows(executor, 'suppliers', 'ORDER BY archived, name COLLATE NOCASE'),
  });
}

/** Returns true if the supplier has orders, receipts or returns, and undefined while loading. */
export function useIsSupplierReferenced(supplierId: string): boolean | undefined {
  return useLocalQuery({
    queryKey: ['isSupplierReferenced', supplierId],
    tables: ['purchase_orders', 'receipts', 'supplier_returns'],
    async read(executor) {
      const rows = await executor.execute(
        `SELECT 1 FROM purchase_orders WHERE supplierId = ?
         UNION ALL SELECT 1 FROM supplier_returns WHERE supplierId = ?
         UNION ALL SELECT 1 FROM receipts WHERE supplierId = ? LIMIT 1`,
        [supplierId, supplierId, supplierId],
      );
      return rows.length > 0;
    },
  }).data;
}
