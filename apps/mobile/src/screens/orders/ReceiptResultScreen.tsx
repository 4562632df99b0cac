import PackageCheck from 'lucide-react-native/icons/package-check';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, EmptyState, Page, PageFooter, TopBar } from '@/components';
import { HoldList } from '@/features/receiving/HoldList';
import type { ScreenProps } from '@/navigation/root-stack';

export function ReceiptResultScreen({
  route,
  navigation,
}: ScreenProps<'ReceiptResult'>): ReactNode {
  const { t } = useTranslation();
  const { receiptId, receivedQty, remainingQty, holds } = route.params;
  const summary = (
    <EmptyState
      icon={PackageCheck}
      iconColor="success"
      title={t('orders.receiving.done', { count: receivedQty })}
      message={
        remainingQty > 0 ? t('orders.receiving.remaining', { count: remainingQty }) : undefined
      }
    />
  );

  return (
    <Page>
      <TopBar dismissal="close" />
      {holds.length === 0 ? summary : <HoldList holds={holds} header={summary} />}
      <PageFooter>
        <ButtonRow>
          <Button
            variant="secondary"
            icon={Tag}
            label={t('labels.print')}
            onPress={() => navigation.navigate('Labels', { receiptId })}
          />
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </ButtonRow>
      </PageFooter>
    </Page>
  );
}
