import { normalizeSearchText, splitSearchTerms } from '@spineout/logic';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { EmptyState } from '../EmptyState';
import { RadioRow } from '../form/ChoiceRows';
import { SearchInput } from '../form/SearchInput';
import { RowGroup, RowGroupCell } from '../RowGroup';
import { VStack } from '../Stack';
import { VirtualList } from '../VirtualList';
import { BottomSheet } from './BottomSheet';
import type { SheetProps } from './SheetPanel';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 12;

export interface PickerOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface PickerSheetProps<Value> extends SheetProps, PropsWithChildren {
  title: string;
  options: readonly PickerOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Picks one option and closes. A long list is searchable. `children` follow the options. */
export function PickerSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  children,
  ...sheetProps
}: PickerSheetProps<Value>): ReactNode {
  const renderOption = (option: PickerOption<Value>): ReactElement => (
    <RadioRow
      key={option.value}
      title={option.label}
      subtitle={option.description}
      isChecked={option.value === value}
      onPress={() => {
        sheetProps.onClose();
        onChange(option.value);
      }}
    />
  );

  if (options.length <= MAX_OPTION_COUNT_WITHOUT_SEARCH) {
    return (
      <BottomSheet {...sheetProps}>
        {options.length > 0 && <RowGroup>{options.map(renderOption)}</RowGroup>}
        {children}
      </BottomSheet>
    );
  }
  return (
    <BottomSheet {...sheetProps} layout="list">
      <VStack gap="md" isFlexible style={styles.searchableList}>
        <SearchableOptions options={options} renderOption={renderOption} />
        {!!children && <VStack style={styles.listEnd}>{children}</VStack>}
      </VStack>
    </BottomSheet>
  );
}

interface SearchableOptionsProps<Value> {
  options: readonly PickerOption<Value>[];
  renderOption: (option: PickerOption<Value>) => ReactElement;
}

function SearchableOptions<Value>({
  options,
  renderOption,
}: SearchableOptionsProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const terms = splitSearchTerms(query);
  const matchingOptions = options.filter(({ label, description = '' }) =>
    terms.every((term) => normalizeSearchText(`${label} ${description}`).includes(term)),
  );

  return (
    <>
      <SearchInput placeholder={t('common.search')} value={query} onChangeText={setQuery} />
      <VirtualList
        data={matchingOptions}
        keyExtractor={(option) => String(option.value)}
        contentContainerStyle={styles.listEnd}
        renderItem={({ item, index }) => (
          <RowGroupCell index={index} rowCount={matchingOptions.length}>
            {renderOption(item)}
          </RowGroupCell>
        )}
        ListEmptyComponent={<EmptyState icon={SearchX} title={t('common.noMatches')} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  searchableList: { paddingHorizontal: spacing.gutter },
  listEnd: { paddingBottom: spacing.md },
});
