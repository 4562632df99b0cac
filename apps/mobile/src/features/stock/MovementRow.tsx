import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import PackageX from 'lucide-react-native/icons/package-x';
import Pencil from 'lucide-react-native/icons/pencil';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow, type IconSource, IconTile, Text } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import { formatOrderName } from '@/features/purchase-orders/purchase-order-display';
import { getMovementKind, type HistoryEntry, type MovementKind } from './movement-history';

export const MOVEMENT_ICONS: Record<MovementKind, IconSource> = {
  sale: ShoppingBag,
  saleUndo: Undo2,
  refund: Undo2,
  receipt: PackageCheck,
  pickup: UserCheck,
  supplierReturn: PackageMinus,
  count: ClipboardCheck,
  alreadyCounted: ClipboardCheck,
  quantitySet: Pencil,
  writeOff: PackageX,
  writeOffUndo: Undo2,
};

export function MovementRow({ entry }: { entry: HistoryEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatCountDelta, formatRecentTime } = useFormatters();
  const kind = getMovementKind(entry);
  const orderName =
    entry.orderNumber === null ? entry.customerLabel : formatOrderName(t, entry.orderNumber);
  return (
    <GroupRow
      title={t(`stock.movements.${kind}`)}
      subtitle={joinDetails(
        formatRecentTime(entry.occurredAt),
        orderName ?? entry.note ?? entry.memberName,
      )}
      leading={<IconTile icon={MOVEMENT_ICONS[kind]} />}
      trailing={
        <Text variant="amount" color={entry.delta > 0 ? 'success' : 'text'}>
          {formatCountDelta(entry.delta)}
        </Text>
      }
    />
  );
}
