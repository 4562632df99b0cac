import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { selectRows } from '@/database/row-reader';
import { joinDetails } from '@/features/format/join-details';
import { useLocalQuery } from '@/features/session/useLocalQuery';
import type { CustomerOrderDetail } from './customer-order-queries';

/** Explains an uncovered line that a phone showed as reserved before the server decided. */
export function LostReservationNotice({ order }: { order: CustomerOrderDetail }): ReactNode {
  const { t } = useTranslation();
  const { data: conflicts = [] } = useLocalQuery({
    queryKey: ['lostReservations'],
    tables: ['edit_conflicts'],
    read: (executor) => selectRows(executor, 'edit_conflicts', "WHERE kind = 'lost_reservation'"),
  });
  const line = order.lines.find(
    ({ id, uncoveredQty }) => uncoveredQty > 0 && conflicts.some(({ rowId }) => rowId === id),
  );
  if (!line) return null;
  return (
    <Notice tone="warning" message={joinDetails(line.title, t('orders.changes.lostReservation'))} />
  );
}
