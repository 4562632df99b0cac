import { isCountFinished } from '@spineout/logic';
import Search from 'lucide-react-native/icons/search';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Page, TopBar, useAndroidBackButton } from '@/components';
import { useCount } from '@/features/counts/count-hooks';
import { CountMenu } from '@/features/counts/CountMenu';
import { MissingCountState } from '@/features/counts/MissingCountState';
import { CountResults } from '@/features/counts/review/CountResults';
import { CountSession } from '@/features/counts/session/CountSession';
import { QueryContent } from '@/features/errors/QueryContent';
import type { ScreenProps } from '@/navigation/root-stack';

export function CountSessionScreen({ route }: ScreenProps<'CountSession'>): ReactNode {
  const { t } = useTranslation();
  const query = useCount(route.params.countId);
  const [searchText, setSearchText] = useState<string | null>(null);
  const isFinished = query.data && isCountFinished(query.data);
  const isSearching = searchText !== null;
  const closeSearch = useCallback(() => setSearchText(null), []);
  useAndroidBackButton(isSearching, closeSearch);

  return (
    <Page>
      <TopBar title={isFinished ? t('counts.review.recordTitle') : query.data?.name}>
        {query.data && !isFinished && (
          <>
            <IconButton
              icon={isSearching ? ScanBarcode : Search}
              label={t(isSearching ? 'counts.session.closeSearch' : 'counts.session.search')}
              onPress={() => setSearchText(isSearching ? null : '')}
            />
            <CountMenu count={query.data} />
          </>
        )}
      </TopBar>
      <QueryContent query={query}>
        {(count) => {
          if (!count) return <MissingCountState />;
          if (isCountFinished(count)) return <CountResults count={count} />;
          return (
            <CountSession
              count={count}
              initialSegment={route.params.initialSegment}
              searchText={searchText}
              onSearchTextChange={setSearchText}
            />
          );
        }}
      </QueryContent>
    </Page>
  );
}
