import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { groupRowStyle, Notice, RowGroup, Skeleton, SkeletonTexts } from '@/components';
import { getErrorMessage } from './error-message';

interface InlineQueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Like `QueryContent`, for one section of a screen whose other parts work without `query`. */
export function InlineQueryContent<Data>({
  query,
  children,
}: InlineQueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.isSuccess) return children(query.data);
  if (query.isError && !query.isFetching) {
    return (
      <Notice
        tone="warning"
        message={getErrorMessage(t, query.error)}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  return (
    <RowGroup>
      <Skeleton style={groupRowStyle}>
        <SkeletonTexts />
      </Skeleton>
    </RowGroup>
  );
}
