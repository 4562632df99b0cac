import { StackActions, useNavigation } from '@react-navigation/native';
import {
  reviewCount,
  UnitOfWork,
  type ApplyOptions,
  type Count,
  type LineReview,
} from '@spineout/logic';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, PageFooter, useSheet } from '@/components';
import { createRowReader } from '@/database/row-reader';
import { QueryContent } from '@/features/errors/QueryContent';
import { joinDetails } from '@/features/format/join-details';
import { useAccount } from '@/features/session/AccountContext';
import { useLocalQuery } from '@/features/session/useLocalQuery';
import { formatScope } from '../count-display';
import { useCountSyncInterval } from '../count-hooks';
import { ApplySheet } from './ApplySheet';
import { CountHeading } from './CountHeading';
import { LineActionsSheet } from './LineActionsSheet';
import { MemberSyncSection } from './MemberSyncSection';
import { RecountSheet } from './RecountSheet';
import { buildReviewEntries, type ResultEntry } from './result-entries';
import { ResultList } from './ResultList';
import { useMemberSyncs } from './useMemberSyncs';
import { ZeroUncountedOption } from './ZeroUncountedOption';

/** The administrator's view of a count that can still be applied. */
export function CountReview({ count }: { count: Count }): ReactNode {
  const query = useLocalQuery({
    queryKey: ['countReview', count.id],
    tables: ['count_lines', 'products', 'stock_movements'],
    read: (executor) => reviewCount(new UnitOfWork(createRowReader(executor)), count),
  });
  useCountSyncInterval();
  return (
    <QueryContent query={query}>
      {(reviews) => <ReviewContent count={count} reviews={reviews} />}
    </QueryContent>
  );
}

function ReviewContent({ count, reviews }: { count: Count; reviews: LineReview[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isReadOnly } = useAccount();
  const members = useMemberSyncs(count);
  const applySheet = useSheet();
  const recountSheet = useSheet();
  const [options, setOptions] = useState<ApplyOptions>({ zeroUncounted: false });
  const [selectedEntry, setSelectedEntry] = useState<ResultEntry | null>(null);
  const entries = useMemo(() => buildReviewEntries(reviews, options), [reviews, options]);

  const optionProps = { reviews, options, onOptionsChange: setOptions };
  const unsyncedNames = (members ?? [])
    .filter((member) => !member.isSynced)
    .map((member) => member.displayName);
  const syncSummary =
    unsyncedNames.length === 0
      ? t('counts.members.allSynced')
      : t('counts.members.unsynced', { count: unsyncedNames.length });

  function openUncountedLines(): void {
    navigation.dispatch(
      StackActions.replace('CountSession', { countId: count.id, initialSegment: 'uncounted' }),
    );
  }

  return (
    <>
      <ResultList
        entries={entries}
        heading={
          <CountHeading
            name={count.name}
            details={joinDetails(formatScope(t, count), members && syncSummary)}
          />
        }
        footer={
          <>
            {!isReadOnly && <ZeroUncountedOption {...optionProps} />}
            <MemberSyncSection members={members} />
          </>
        }
        onEntryPress={isReadOnly ? undefined : setSelectedEntry}
      />
      {!isReadOnly && (
        <PageFooter>
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('counts.recount.title')}
              onPress={recountSheet.open}
            />
            <Button label={t('counts.apply.label')} onPress={applySheet.open} />
          </ButtonRow>
        </PageFooter>
      )}
      <LineActionsSheet
        count={count}
        entry={selectedEntry}
        onClose={() => setSelectedEntry(null)}
      />
      <RecountSheet
        {...recountSheet.props}
        count={count}
        entries={entries}
        onRecounted={openUncountedLines}
      />
      <ApplySheet
        {...applySheet.props}
        {...optionProps}
        countId={count.id}
        unsyncedNames={unsyncedNames}
      />
    </>
  );
}
