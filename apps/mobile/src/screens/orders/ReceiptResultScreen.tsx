import PackageCheck from 'lucide-react-native/icons/package-check';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, EmptyState, Page, PageScrollView, TopBar, VStack } from '@/components';
import { HoldGroup } from '@/features/receiving/HoldGroup';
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
  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={Tag}
        label={t('labels.print')}
        onPress={() => navigation.navigate('Labels', { receiptId })}
      />
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    </ButtonRow>
  );

  return (
    <Page>
      <TopBar dismissal="close" />
      <PageScrollView footer={footer}>
        {/* EmptyState fills the page, unless it is inside a stack. */}
        {holds.length === 0 ? summary : <VStack>{summary}</VStack>}
        <HoldGroup
          title={t('orders.receiving.readyOrders')}
          holds={holds.filter((hold) => hold.isOrderReady)}
        />
        <HoldGroup
          title={t('orders.receiving.incompleteOrders')}
          holds={holds.filter((hold) => !hold.isOrderReady)}
        />
      </PageScrollView>
    </Page>
  );
}
