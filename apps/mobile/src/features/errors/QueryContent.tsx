import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, SkeletonRows } from '@/components';
import { getErrorMessage } from './error-message';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows the loading state or the error state of `query`, and otherwise its data. */
export function QueryContent<Data>({
  query,
  skeleton = <SkeletonRows />,
  children,
}: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.isPending) return skeleton;
  if (query.isError) {
    return (
      <EmptyState
        icon={CircleAlert}
        iconColor="error"
        title={t('common.loadFailed')}
        message={getErrorMessage(t, query.error)}
      >
        <Button
          label={t('common.retry')}
          variant="secondary"
          isBusy={query.isFetching}
          onPress={() => void query.refetch()}
        />
      </EmptyState>
    );
  }
  return children(query.data);
}
