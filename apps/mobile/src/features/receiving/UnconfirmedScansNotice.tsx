import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { selectAll } from '@/database/sql';
import { useLocalQuery } from '@/features/session/useLocalQuery';

/** Leads back to scans that were not confirmed, even if their order has been closed since. */
export function UnconfirmedScansNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: drafts = [] } = useLocalQuery({
    queryKey: ['unconfirmedScans'],
    tables: ['receipt_scans', 'receipts'],
    read: (executor) =>
      selectAll<{ orderId: string | null; count: number }>(
        executor,
        `SELECT poId AS orderId, sum(delta) AS count FROM receipt_scans AS scan
         WHERE NOT EXISTS (SELECT 1 FROM receipts WHERE id = scan.receiptId)
         GROUP BY poId HAVING count > 0 ORDER BY max(sequence) DESC LIMIT 1`,
      ),
  });
  const [draft] = drafts;
  if (!draft) return null;
  return (
    <Notice
      tone="info"
      message={t('orders.receiving.unconfirmed', { count: draft.count })}
      action={{
        label: t('orders.receiving.resume'),
        onPress: () => navigation.navigate('Receiving', { orderId: draft.orderId }),
      }}
    />
  );
}
