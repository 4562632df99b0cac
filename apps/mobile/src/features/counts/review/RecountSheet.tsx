import type { Count } from '@spineout/logic';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  BottomSheet,
  Button,
  ButtonRow,
  CheckboxRow,
  EmptyState,
  RowGroupCell,
  SectionHeader,
  Text,
  VStack,
  type SheetProps,
  VirtualList,
} from '@/components';
import { useAction } from '@/features/errors/useAction';
import { joinDetails } from '@/features/format/join-details';
import { useSession } from '@/features/session/SessionContext';
import { spacing } from '@/theme';
import { buildRecounts } from '../count-mutations';
import { FILTER_PREDICATES, type ResultEntry } from './result-entries';
import { formatQuantities, formatRecountReason } from './result-notes';

interface RecountFormProps {
  count: Count;
  entries: ResultEntry[];
  onRecounted: () => void;
}

export function RecountSheet({
  isOpen,
  onClose,
  ...formProps
}: SheetProps & RecountFormProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={t('counts.recount.title')} layout="list">
      <RecountForm {...formProps} />
    </BottomSheet>
  );
}

/** Lists the counted lines. Those with a recount suggestion come first and start selected. */
function RecountForm({ count, entries, onRecounted }: RecountFormProps): ReactNode {
  const { t } = useTranslation();
  const { executeMutations } = useSession();
  const suggestedEntries = entries.filter(({ review }) => review?.recountReason);
  const otherEntries = entries.filter(
    ({ line, review }) => line.firstScannedAt !== null && !review?.recountReason,
  );
  const listedEntries = [...suggestedEntries, ...otherEntries];
  const [selectedIds, setSelectedIds] = useState(suggestedEntries.map(({ product }) => product.id));
  const differingIds = listedEntries
    .filter(FILTER_PREDICATES.differences)
    .map(({ product }) => product.id);
  const recount = useAction(async () => {
    await executeMutations(buildRecounts(count, selectedIds));
    onRecounted();
  });

  function toggleProduct(productId: string): void {
    setSelectedIds((ids) =>
      ids.includes(productId) ? ids.filter((id) => id !== productId) : [...ids, productId],
    );
  }

  return (
    <VStack gap="md" isFlexible style={styles.form}>
      <Text color="textSecondary">{t('counts.recount.hint')}</Text>
      <VirtualList
        data={listedEntries}
        keyExtractor={(entry) => entry.line.id}
        ListHeaderComponent={
          differingIds.length > 0 ? (
            <SectionHeader
              title={t('common.titleCount', { count: listedEntries.length })}
              action={{
                label: t('counts.recount.selectDifferences'),
                onPress: () => setSelectedIds(differingIds),
              }}
            />
          ) : null
        }
        ListEmptyComponent={<EmptyState icon={ScanBarcode} title={t('counts.nothingCounted')} />}
        renderItem={({ item, index }) => (
          <RowGroupCell index={index} rowCount={listedEntries.length}>
            <CheckboxRow
              title={item.product.title}
              subtitle={joinDetails(formatQuantities(t, item), formatRecountReason(t, item))}
              isChecked={selectedIds.includes(item.product.id)}
              onPress={() => toggleProduct(item.product.id)}
            />
          </RowGroupCell>
        )}
      />
      <ButtonRow>
        <Button
          label={t('counts.recount.submit', { count: selectedIds.length })}
          isDisabled={selectedIds.length === 0}
          isBusy={recount.isBusy}
          onPress={recount.run}
        />
      </ButtonRow>
    </VStack>
  );
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
