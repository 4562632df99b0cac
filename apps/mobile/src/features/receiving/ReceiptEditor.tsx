import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  Button,
  ButtonRow,
  FigureRow,
  Notice,
  PageFooter,
  useSheet,
} from '@/components';
import { useAction } from '@/features/errors/useAction';
import { useErrorToast } from '@/features/errors/useErrorToast';
import { useFormatters } from '@/features/format/FormattersProvider';
import { LineList } from '@/features/orders/LineList';
import { LineScanner } from '@/features/orders/LineScanner';
import { useSession } from '@/features/session/SessionContext';
import { useIsShortWindow } from '@/theme';
import { ConfirmReceiptForm } from './ConfirmReceiptForm';
import { type CustomerHold, selectLineHolds } from './customer-holds';
import { DraftLineForm } from './DraftLineForm';
import { DraftLineRow } from './DraftLineRow';
import { describeScannedProduct } from './line-status';
import { type DraftLine, type ReceiptDraft, sumDraftQuantities } from './receipt-draft';
import {
  createAllArrivedAction,
  createEditAction,
  createScanAction,
  createStepAction,
  type DraftAction,
  recordDraftAction,
  undoDraftAction,
} from './receipt-scans';

interface ReceiptEditorProps {
  draft: ReceiptDraft;
  holds: CustomerHold[];
}

export function ReceiptEditor({ draft, holds }: ReceiptEditorProps): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const showError = useErrorToast();
  const { formatCount } = useFormatters();
  // In a short window, the figures would leave no room for the lines.
  const isShortWindow = useIsShortWindow();
  const confirmSheet = useSheet();
  const [editedLine, setEditedLine] = useState<DraftLine | null>(null);
  const { orderId, order, lines } = draft;
  const hasOrder = order !== null;
  const { expectedQty, scannedQty, remainingQty } = sumDraftQuantities(draft);
  const recordAction = (action: DraftAction): Promise<void> =>
    recordDraftAction(session, orderId, action);
  const markAllArrived = useAction(() => recordAction(createAllArrivedAction()));

  async function saveLine(lineId: string, qty: number, unitCost: number): Promise<void> {
    await recordAction(createEditAction(lineId, qty, unitCost));
    setEditedLine(null);
  }

  const isFirstDelivery = order?.status === 'sent';
  const figures = [
    {
      label: t(isFirstDelivery ? 'orders.receiving.ordered' : 'orders.receiving.expected'),
      value: formatCount(expectedQty),
    },
    { label: t('orders.receiving.scanned'), value: formatCount(scannedQty) },
    { label: t('orders.receiving.toCome'), value: formatCount(remainingQty) },
  ];

  return (
    <>
      <LineScanner
        onProduct={(product) => recordAction(createScanAction(product.id))}
        describeProduct={(productId) => describeScannedProduct(t, draft, holds, productId)}
      />
      <LineList
        lines={lines}
        renderLine={(line) => (
          <DraftLineRow
            line={line}
            holds={selectLineHolds(line, lines, holds)}
            hasOrder={hasOrder}
            onStep={(delta) => void recordAction(createStepAction(line.id, delta)).catch(showError)}
            onPress={() => setEditedLine(line)}
          />
        )}
        header={
          <>
            {draft.hasConcurrentReceipt && (
              <Notice tone="warning" message={t('orders.receiving.concurrentReceipt')} />
            )}
            {hasOrder && !isShortWindow && <FigureRow figures={figures} />}
          </>
        }
        sectionTitle={order?.supplier.name ?? t('common.titleCount', { count: lines.length })}
        sectionAction={
          remainingQty > 0
            ? { label: t('orders.receiving.allArrived'), onPress: markAllArrived.run }
            : undefined
        }
        emptyTitle={t('orders.receiving.empty')}
        emptyHint={t('orders.receiving.emptyHint')}
      />
      <PageFooter>
        <ButtonRow>
          <Button
            variant="secondary"
            icon={Undo2}
            label={t('common.undo')}
            isDisabled={draft.firstScan === null}
            onPress={() => void undoDraftAction(session.database, orderId).catch(showError)}
          />
          <Button
            label={t('orders.receiving.confirm', { count: scannedQty })}
            isDisabled={scannedQty === 0}
            onPress={confirmSheet.open}
          />
        </ButtonRow>
      </PageFooter>
      <BottomSheet
        {...confirmSheet.props}
        title={t('orders.receiving.confirmTitle', { count: scannedQty })}
      >
        <ConfirmReceiptForm draft={draft} holds={holds} />
      </BottomSheet>
      <BottomSheet
        isOpen={editedLine !== null}
        onClose={() => setEditedLine(null)}
        title={t('orders.lines.edit')}
      >
        {editedLine && (
          <DraftLineForm
            line={editedLine}
            onSave={(qty, unitCost) => saveLine(editedLine.id, qty, unitCost)}
          />
        )}
      </BottomSheet>
    </>
  );
}
