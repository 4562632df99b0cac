import { isCountFinished } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, TopBar } from '@/components';
import { useCount } from '@/features/counts/count-hooks';
import { CountMenu } from '@/features/counts/CountMenu';
import { MissingCountState } from '@/features/counts/MissingCountState';
import { CountOverview } from '@/features/counts/review/CountOverview';
import { CountRecord } from '@/features/counts/review/CountRecord';
import { CountReview } from '@/features/counts/review/CountReview';
import { QueryContent } from '@/features/errors/QueryContent';
import { useAccount } from '@/features/session/AccountContext';
import type { ScreenProps } from '@/navigation/root-stack';

export function CountReviewScreen({ route }: ScreenProps<'CountReview'>): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useAccount();
  const query = useCount(route.params.countId);
  const isFinished = query.data && isCountFinished(query.data);

  return (
    <Page>
      <TopBar title={t(isFinished ? 'counts.review.recordTitle' : 'counts.review.title')}>
        {query.data && <CountMenu count={query.data} />}
      </TopBar>
      <QueryContent query={query}>
        {(count) => {
          if (!count) return <MissingCountState />;
          if (!isAdmin || count.status === 'discarded') return <CountOverview count={count} />;
          if (count.status === 'applied') return <CountRecord count={count} />;
          return <CountReview count={count} />;
        }}
      </QueryContent>
    </Page>
  );
}
