import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { type Dispatch, type ReactNode, type SetStateAction, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureRow, GroupRow, MenuSheet, RowGroup, Text, useSheet, VStack } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { GroupedLineList, type LineGroup } from '@/features/orders/GroupedLineList';
import { sumBy } from '@/features/orders/quantities';
import { IncompleteHistoryNotice } from '@/features/sales/IncompleteHistoryNotice';
import { type QtyOverrides, selectSuggestions } from './reorder-drafts';
import type { Suggestion, SuggestionGroup } from './reorder-queries';
import { SuggestionRow } from './SuggestionRow';

interface SuggestionListProps {
  groups: SuggestionGroup[];
  overrides: QtyOverrides;
  onOverridesChange: Dispatch<SetStateAction<QtyOverrides>>;
  fallbackSupplierId: string | null;
  onChooseSupplier: () => void;
}

export function SuggestionList({
  groups,
  overrides,
  onOverridesChange,
  fallbackSupplierId,
  onChooseSupplier,
}: SuggestionListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCount, formatMoney } = useFormatters();
  const menu = useSheet();
  const [menuSuggestion, setMenuSuggestion] = useState<Suggestion | null>(null);
  const selection = groups.flatMap((group) => selectSuggestions(group, overrides));
  const fallbackSupplier = groups.find(
    ({ supplier }) => supplier?.id === fallbackSupplierId,
  )?.supplier;
  const isSkipped = ({ id }: Suggestion): boolean => overrides[id] === 0;

  function toggleSkipped(suggestions: Suggestion[]): void {
    const qty = suggestions.every(isSkipped) ? undefined : 0;
    onOverridesChange({
      ...overrides,
      ...Object.fromEntries(suggestions.map(({ id }) => [id, qty])),
    });
  }

  function stepQty({ id, qty }: Suggestion, delta: number): void {
    onOverridesChange((current) => ({
      ...current,
      [id]: Math.max(0, (current[id] ?? qty) + delta),
    }));
  }

  function openMenu(suggestion: Suggestion): void {
    setMenuSuggestion(suggestion);
    menu.open();
  }

  function buildLineGroup({ supplier, suggestions }: SuggestionGroup): LineGroup<Suggestion> {
    if (!supplier) {
      const action = { label: t('reorder.chooseSupplier'), onPress: onChooseSupplier };
      return { title: t('reorder.noSupplier'), action, lines: suggestions };
    }
    const label = t(suggestions.every(isSkipped) ? 'reorder.includeAll' : 'reorder.skipAll');
    const action = { label, onPress: () => toggleSkipped(suggestions) };
    return { title: supplier.name, action, lines: suggestions };
  }

  return (
    <>
      <GroupedLineList
        groups={groups.map(buildLineGroup)}
        renderLine={(suggestion) => (
          <SuggestionRow
            suggestion={suggestion}
            qty={overrides[suggestion.id] ?? suggestion.qty}
            onStep={(delta) => stepQty(suggestion, delta)}
            onPress={() => openMenu(suggestion)}
          />
        )}
        header={
          <VStack gap="md">
            <IncompleteHistoryNotice />
            <FigureRow
              figures={[
                { label: t('reports.titles'), value: formatCount(selection.length) },
                {
                  label: t('reports.copies'),
                  value: formatCount(sumBy(selection, ({ qty }) => qty)),
                },
                {
                  label: t('reports.atCost'),
                  value: formatMoney(sumBy(selection, ({ qty, unitCost }) => qty * unitCost)),
                },
              ]}
            />
            <Text variant="secondary" color="textSecondary">
              {t('reorder.hint')}
            </Text>
            {fallbackSupplier && (
              <RowGroup>
                <GroupRow
                  title={t('reorder.fallbackSupplier')}
                  subtitle={fallbackSupplier.name}
                  onPress={onChooseSupplier}
                />
              </RowGroup>
            )}
          </VStack>
        }
      />
      {menuSuggestion && (
        <MenuSheet
          {...menu.props}
          title={menuSuggestion.title}
          actions={[
            {
              label: t(isSkipped(menuSuggestion) ? 'reorder.include' : 'reorder.skip'),
              icon: isSkipped(menuSuggestion) ? CirclePlus : CircleMinus,
              onPress: () => toggleSkipped([menuSuggestion]),
            },
            {
              label: t('reorder.viewProduct'),
              icon: BookOpen,
              onPress: () => navigation.navigate('ProductDetail', { productId: menuSuggestion.id }),
            },
          ]}
        />
      )}
    </>
  );
}
