import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components';

export function MissingOrderState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={PackageX} title={t('orders.missing')} message={t('orders.missingHint')} />
  );
}
