import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, PageScrollView, TopBar } from '@/components';
import { RenewalActions } from '@/features/subscription/RenewalActions';
import { SubscriptionSummary } from '@/features/subscription/SubscriptionSummary';

export function SubscriptionScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <TopBar title={t('subscription.title')} />
      <PageScrollView footer={<RenewalActions />}>
        <SubscriptionSummary />
      </PageScrollView>
    </Page>
  );
}
