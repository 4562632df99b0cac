import { FlashList } from '@shopify/flash-list';
import { calculateReturnCredit, type Supplier } from '@spineout/logic';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v7 as uuidV7 } from 'uuid';
import {
  Button,
  EmptyState,
  GroupRow,
  IconTile,
  Page,
  PageFooter,
  RowGroup,
  TopBar,
  useListContentStyle,
  useSheet,
} from '@/components';
import { QueryContent } from '@/features/errors/QueryContent';
import { useAction } from '@/features/errors/useAction';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import { OrderCard } from '@/features/orders/OrderCard';
import { sumBy } from '@/features/orders/quantities';
import { formatReturnDate, RETURN_STATUS_TONES } from '@/features/returns/return-display';
import { buildReturnInsert } from '@/features/returns/return-mutations';
import { listReturns, RETURN_QUERY_TABLES } from '@/features/returns/return-queries';
import { useAccount } from '@/features/session/AccountContext';
import { useSession } from '@/features/session/SessionContext';
import { usePagedLocalQuery } from '@/features/session/usePagedLocalQuery';
import { SupplierPickerSheet } from '@/features/suppliers/SupplierPickerSheet';
import type { ScreenProps } from '@/navigation/root-stack';

export function SupplierReturnsScreen({ navigation }: ScreenProps<'SupplierReturns'>): ReactNode {
  const { t } = useTranslation();
  const { isAdmin, isReadOnly } = useAccount();
  const { executeMutations } = useSession();
  const { formatDate } = useFormatters();
  const contentStyle = useListContentStyle();
  const supplierSheet = useSheet();
  const { query, loadMore } = usePagedLocalQuery({
    queryKey: ['supplierReturns'],
    tables: RETURN_QUERY_TABLES,
    read: listReturns,
  });
  const createReturn = useAction(async (supplier: Supplier) => {
    const returnId = uuidV7();
    await executeMutations([buildReturnInsert(returnId, supplier.id)]);
    navigation.navigate('SupplierReturn', { returnId });
  });

  return (
    <Page>
      <TopBar title={t('returns.title')} />
      <QueryContent query={query}>
        {(returns) => (
          <FlashList
            data={returns}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <OrderCard
                title={item.supplierName}
                details={joinDetails(
                  formatReturnDate(t, item, formatDate),
                  t('common.copyCount', { count: sumBy(item.lines, (line) => line.qty) }),
                )}
                status={{
                  label: t(`returns.statuses.${item.status}`),
                  tone: RETURN_STATUS_TONES[item.status],
                }}
                deadline={null}
                lines={item.lines}
                total={calculateReturnCredit(item.lines)}
                onPress={() => navigation.navigate('SupplierReturn', { returnId: item.id })}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon={PackageMinus}
                title={t('returns.empty')}
                message={t('returns.emptyHint')}
              />
            }
            ListFooterComponent={
              isAdmin ? (
                <RowGroup>
                  <GroupRow
                    title={t('returns.fromUnsold')}
                    leading={<IconTile icon={Hourglass} color="warning" />}
                    onPress={() => navigation.navigate('UnsoldStock')}
                  />
                </RowGroup>
              ) : null
            }
            contentContainerStyle={contentStyle}
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={loadMore}
          />
        )}
      </QueryContent>
      {!isReadOnly && (
        <PageFooter>
          <Button label={t('returns.create')} onPress={supplierSheet.open} />
        </PageFooter>
      )}
      <SupplierPickerSheet {...supplierSheet.props} onSelect={createReturn.run} />
    </Page>
  );
}
