import BookX from 'lucide-react-native/icons/book-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components';

export function MissingProductState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={BookX} title={t('products.missing')} message={t('products.missingHint')} />
  );
}
