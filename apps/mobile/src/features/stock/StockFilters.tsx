import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import {
  FilterChip,
  FilterChipRow,
  HStack,
  IconButton,
  PickerSheet,
  SearchInput,
  useSheet,
  VStack,
} from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { useLocations, useProductCounts } from '@/features/products/product-hooks';
import {
  PRODUCT_SORTS,
  type ProductFilter,
  type ProductSearch,
} from '@/features/products/product-search';
import { spacing } from '@/theme';

interface StockFiltersProps {
  search: ProductSearch;
  onChange: (search: ProductSearch) => void;
}

export function StockFilters({ search, onChange }: StockFiltersProps): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const counts = useProductCounts(search.locationKey);
  const locations = useLocations();
  const sortSheet = useSheet();
  const locationSheet = useSheet();
  const chipRowRef = useRef<ScrollView>(null);

  /** The location chip is at the row's end, from where only the last filters are visible. */
  function selectLocation(locationKey: string | null): void {
    onChange({ ...search, locationKey });
    const isTrailingFilter = search.filter === 'merchandise' || search.filter === 'archived';
    if (!isTrailingFilter) chipRowRef.current?.scrollTo({ x: 0, animated: false });
  }

  const filters: ProductFilter[] = ['all', 'lowStock', 'books', 'merchandise'];
  if (counts?.archived || search.filter === 'archived') filters.push('archived');
  const selectedLocation = locations.find(({ locationKey }) => locationKey === search.locationKey);
  const hasLocationFilter = search.locationKey !== null;
  const locationChip = (
    <FilterChip
      role="button"
      icon={MapPin}
      label={selectedLocation?.location ?? t('products.fields.location')}
      isSelected={hasLocationFilter}
      onPress={locationSheet.open}
    />
  );

  return (
    <VStack gap="sm" style={styles.container}>
      <SearchInput
        placeholder={t('stock.searchPlaceholder')}
        value={search.text}
        onChangeText={(text) => onChange({ ...search, text })}
        trailing={
          <IconButton
            variant="plain"
            icon={ArrowUpDown}
            color={search.sort === 'title' ? 'textSecondary' : 'accentText'}
            label={t('stock.sortBy')}
            onPress={sortSheet.open}
          />
        }
      />
      <FilterChipRow ref={chipRowRef}>
        {filters.map((filter) => (
          <FilterChip
            key={filter}
            label={t(`stock.filters.${filter}`)}
            count={counts && formatCount(counts[filter])}
            isSelected={search.filter === filter}
            onPress={() => onChange({ ...search, filter })}
          />
        ))}
        {locations.length > 0 && !hasLocationFilter && locationChip}
      </FilterChipRow>
      {/* An active location has its own row, because the end of the chip row can be off screen. */}
      {hasLocationFilter && (
        <HStack>
          {locationChip}
          <IconButton
            variant="plain"
            icon={X}
            color="textSecondary"
            label={t('stock.clearLocation')}
            onPress={() => onChange({ ...search, locationKey: null })}
          />
        </HStack>
      )}

      <PickerSheet
        {...sortSheet.props}
        title={t('stock.sortBy')}
        options={PRODUCT_SORTS.map((sort) => ({ value: sort, label: t(`stock.sorts.${sort}`) }))}
        value={search.sort}
        onChange={(sort) => onChange({ ...search, sort })}
      />
      <PickerSheet
        {...locationSheet.props}
        title={t('products.fields.location')}
        options={[
          { value: null, label: t('stock.allLocations') },
          ...locations.map(({ locationKey, location, productCount }) => ({
            value: locationKey,
            label: location,
            description: t('common.titleCount', { count: productCount }),
          })),
        ]}
        value={search.locationKey}
        onChange={selectLocation}
      />
    </VStack>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
