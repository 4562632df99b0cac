import PackageCheck from 'lucide-react-native/icons/package-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Page, PageFooter, TopBar, useSheet } from '@/components';
import { QueryContent } from '@/features/errors/QueryContent';
import { useAction } from '@/features/errors/useAction';
import { useUnsavedChangesGuard } from '@/features/forms/useUnsavedChangesGuard';
import { NewPurchaseOrderSheet } from '@/features/purchase-orders/NewPurchaseOrderSheet';
import { findLatestDraftId } from '@/features/purchase-orders/purchase-order-queries';
import {
  buildReorderDrafts,
  type QtyOverrides,
  selectSuggestions,
} from '@/features/reorder/reorder-drafts';
import { useSuggestionGroups } from '@/features/reorder/reorder-hooks';
import { listSuggestionGroups, type SuggestionGroup } from '@/features/reorder/reorder-queries';
import { SuggestionList } from '@/features/reorder/SuggestionList';
import { executeDerivedMutations } from '@/features/session/derived-mutations';
import { useSession } from '@/features/session/SessionContext';
import { useIsHistoryIncomplete } from '@/features/session/useIsHistoryIncomplete';
import { SupplierPickerSheet } from '@/features/suppliers/SupplierPickerSheet';
import type { ScreenProps } from '@/navigation/root-stack';
import { useShowToast } from '@/state/AppStoresContext';

export function ReorderScreen({ navigation }: ScreenProps<'Reorder'>): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useShowToast();
  const isHistoryIncomplete = useIsHistoryIncomplete();
  const supplierSheet = useSheet();
  const newOrderSheet = useSheet();
  const [fallbackSupplierId, setFallbackSupplierId] = useState<string | null>(null);
  const [overrides, setOverrides] = useState<QtyOverrides>({});
  const guard = useUnsavedChangesGuard(Object.values(overrides).some((qty) => qty !== undefined));
  const query = useSuggestionGroups(fallbackSupplierId);
  const supplierIds = (query.data ?? [])
    .filter((group) => selectSuggestions(group, overrides).length > 0)
    .flatMap((group) => group.supplier?.id ?? []);
  const draftCount = supplierIds.length;

  const createDrafts = useAction(async () => {
    await executeDerivedMutations(session, async (executor) => {
      // The rendered list may be stale, and would then order a product twice.
      const groups = await listSuggestionGroups(executor, new Date(), fallbackSupplierId);
      return buildReorderDrafts(executor, groups, overrides);
    });
    showToast({ message: t('reorder.created', { count: draftCount }) });
    const [orderId] = await session.database.read((executor) =>
      Promise.all(supplierIds.map((supplierId) => findLatestDraftId(executor, supplierId))),
    );
    guard.allowNavigation();
    if (orderId && draftCount === 1) navigation.replace('PurchaseOrder', { orderId });
    else navigation.goBack();
  });

  function renderGroups(groups: SuggestionGroup[]): ReactNode {
    if (groups.length === 0) {
      return (
        <EmptyState
          icon={PackageCheck}
          title={t('reorder.empty')}
          message={t(isHistoryIncomplete ? 'reports.historyIncomplete' : 'reorder.emptyHint')}
        >
          <Button
            variant="secondary"
            label={t('orders.purchase.create')}
            onPress={newOrderSheet.open}
          />
        </EmptyState>
      );
    }
    return (
      <>
        <SuggestionList
          groups={groups}
          overrides={overrides}
          onOverridesChange={setOverrides}
          fallbackSupplierId={fallbackSupplierId}
          onChooseSupplier={supplierSheet.open}
        />
        <PageFooter>
          {groups.some((group) => group.supplier !== null) ? (
            <Button
              label={t('reorder.create', { count: draftCount })}
              isDisabled={draftCount === 0}
              isBusy={createDrafts.isBusy}
              onPress={createDrafts.run}
            />
          ) : (
            <Button label={t('orders.suppliers.choose')} onPress={supplierSheet.open} />
          )}
        </PageFooter>
      </>
    );
  }

  return (
    <Page>
      <TopBar title={t('reorder.title')} />
      <QueryContent query={query}>{renderGroups}</QueryContent>
      <SupplierPickerSheet
        {...supplierSheet.props}
        supplierId={fallbackSupplierId}
        onSelect={({ id }) => setFallbackSupplierId(id)}
      />
      <NewPurchaseOrderSheet {...newOrderSheet.props} />
      {guard.promptSheet}
    </Page>
  );
}
