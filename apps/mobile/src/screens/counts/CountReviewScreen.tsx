import { isCountFinished } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, TopBar } from '@/components';
import { useCount } from '@/features/counts/count-hooks';
import { CountMenu } from '@/features/counts/CountMenu';
import { MissingCountState } from '@/features/counts/MissingCountState';
import { CountResults } from '@/features/counts/review/CountResults';
import { QueryContent } from '@/features/errors/QueryContent';
import { CountExportButton } from '@/features/reports/CountExportButton';
import type { ScreenProps } from '@/navigation/root-stack';

export function CountReviewScreen({ route }: ScreenProps<'CountReview'>): ReactNode {
  const { t } = useTranslation();
  const query = useCount(route.params.countId);
  const isFinished = query.data && isCountFinished(query.data);

  return (
    <Page>
      <TopBar title={t(isFinished ? 'counts.review.recordTitle' : 'counts.review.title')}>
        {query.data && <CountExportButton count={query.data} />}
        {query.data && <CountMenu count={query.data} />}
      </TopBar>
      <QueryContent query={query}>
        {(count) => (count ? <CountResults count={count} /> : <MissingCountState />)}
      </QueryContent>
    </Page>
  );
}
