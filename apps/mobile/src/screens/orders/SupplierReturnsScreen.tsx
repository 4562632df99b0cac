import type { Supplier } from '@spineout/logic';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v7 as uuidV7 } from 'uuid';
import {
  Button,
  EmptyState,
  Page,
  PageFooter,
  TopBar,
  useListContentStyle,
  useSheet,
  VirtualList,
} from '@/components';
import { QueryContent } from '@/features/errors/QueryContent';
import { useAction } from '@/features/errors/useAction';
import { buildReturnInsert } from '@/features/returns/return-mutations';
import {
  listReturns,
  RETURN_QUERY_TABLES,
  type ReturnSummary,
} from '@/features/returns/return-queries';
import { ReturnCard } from '@/features/returns/ReturnCard';
import { useAccount } from '@/features/session/AccountContext';
import { useSession } from '@/features/session/SessionContext';
import { usePagedLocalQuery } from '@/features/session/usePagedLocalQuery';
import { SupplierPickerSheet } from '@/features/suppliers/SupplierPickerSheet';
import type { ScreenProps } from '@/navigation/root-stack';

export function SupplierReturnsScreen({ navigation }: ScreenProps<'SupplierReturns'>): ReactNode {
  const { t } = useTranslation();
  const { isAdmin, isReadOnly } = useAccount();
  const { executeMutations } = useSession();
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

  const unsoldStockButton = isAdmin ? (
    <Button
      variant="secondary"
      icon={Hourglass}
      label={t('returns.fromUnsold')}
      onPress={() => navigation.navigate('UnsoldStock')}
    />
  ) : null;

  function renderReturns(returns: ReturnSummary[]): ReactNode {
    if (returns.length === 0) {
      return (
        <EmptyState icon={PackageMinus} title={t('returns.empty')} message={t('returns.emptyHint')}>
          {unsoldStockButton}
        </EmptyState>
      );
    }
    return (
      <VirtualList
        data={returns}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ReturnCard supplierReturn={item} />}
        ListFooterComponent={unsoldStockButton}
        contentContainerStyle={contentStyle}
        onEndReached={loadMore}
      />
    );
  }

  return (
    <Page>
      <TopBar title={t('returns.title')} />
      <QueryContent query={query}>{renderReturns}</QueryContent>
      {!isReadOnly && (
        <PageFooter>
          <Button label={t('returns.create')} onPress={supplierSheet.open} />
        </PageFooter>
      )}
      <SupplierPickerSheet {...supplierSheet.props} onSelect={createReturn.run} />
    </Page>
  );
}
