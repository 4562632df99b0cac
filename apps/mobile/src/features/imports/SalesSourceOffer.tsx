import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components';
import { useAccount } from '@/features/session/AccountContext';
import { useChangeSalesSource } from '@/features/settings/useChangeSalesSource';

/** Offers to switch the store to till files, from when it mounts until it is answered. */
export function SalesSourceOffer(): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const changeSalesSource = useChangeSalesSource();
  const [isDismissed, setIsDismissed] = useState(false);
  return (
    <ConfirmSheet
      isOpen={store.salesSource === 'app' && !isDismissed}
      onClose={() => setIsDismissed(true)}
      title={t('imports.sales.switchTitle')}
      message={t('imports.sales.switchMessage')}
      confirmLabel={t('imports.sales.switchConfirm')}
      cancelLabel={t('imports.sales.switchCancel')}
      isBusy={changeSalesSource.isBusy}
      onConfirm={() => changeSalesSource.run('files')}
    />
  );
}
