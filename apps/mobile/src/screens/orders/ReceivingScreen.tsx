import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Page, TopBar } from '@/components';
import { QueryContent } from '@/features/errors/QueryContent';
import { previewCustomerHolds } from '@/features/receiving/customer-holds';
import { readReceiptDraft, RECEIPT_DRAFT_TABLES } from '@/features/receiving/receipt-draft';
import { ReceiptEditor } from '@/features/receiving/ReceiptEditor';
import { ReceivingMenu } from '@/features/receiving/ReceivingMenu';
import { useAccount } from '@/features/session/AccountContext';
import { useLocalQuery } from '@/features/session/useLocalQuery';
import type { ScreenProps } from '@/navigation/root-stack';

export function ReceivingScreen({ route }: ScreenProps<'Receiving'>): ReactNode {
  const { t } = useTranslation();
  const { member, isReadOnly } = useAccount();
  const { orderId } = route.params;
  const query = useLocalQuery({
    queryKey: ['receiptDraft', orderId],
    tables: RECEIPT_DRAFT_TABLES,
    async read(executor) {
      const draft = await readReceiptDraft(executor, orderId);
      return { draft, holds: await previewCustomerHolds(executor, member, draft) };
    },
  });
  const number = query.data?.draft.order?.number;

  return (
    <Page>
      <TopBar
        title={
          number ? t('orders.receiving.numberedTitle', { number }) : t('orders.receiving.title')
        }
      >
        {query.data && !isReadOnly && <ReceivingMenu draft={query.data.draft} />}
      </TopBar>
      {isReadOnly ? (
        <EmptyState icon={Lock} title={t('errors.subscription_inactive')} />
      ) : (
        <QueryContent query={query}>{(data) => <ReceiptEditor {...data} />}</QueryContent>
      )}
    </Page>
  );
}
