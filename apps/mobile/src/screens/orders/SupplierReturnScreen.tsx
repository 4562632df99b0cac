import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Page, TopBar } from '@/components';
import { QueryContent } from '@/features/errors/QueryContent';
import { findReturn, RETURN_QUERY_TABLES } from '@/features/returns/return-queries';
import { ReturnEditor } from '@/features/returns/ReturnEditor';
import { ReturnMenu } from '@/features/returns/ReturnMenu';
import { useLocalQuery } from '@/features/session/useLocalQuery';
import type { ScreenProps } from '@/navigation/root-stack';

export function SupplierReturnScreen({ route }: ScreenProps<'SupplierReturn'>): ReactNode {
  const { t } = useTranslation();
  const { returnId } = route.params;
  const query = useLocalQuery({
    queryKey: ['supplierReturn', returnId],
    tables: RETURN_QUERY_TABLES,
    read: (executor) => findReturn(executor, returnId),
  });
  return (
    <Page>
      <TopBar title={t('returns.detailTitle')}>
        {query.data && <ReturnMenu supplierReturn={query.data} />}
      </TopBar>
      <QueryContent query={query}>
        {(supplierReturn) =>
          supplierReturn ? (
            <ReturnEditor supplierReturn={supplierReturn} />
          ) : (
            <EmptyState
              icon={PackageX}
              title={t('returns.missing')}
              message={t('orders.missingHint')}
            />
          )
        }
      </QueryContent>
    </Page>
  );
}
