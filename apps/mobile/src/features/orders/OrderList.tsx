import Archive from 'lucide-react-native/icons/archive';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, SearchInput, SectionHeader, VStack, VirtualList } from '@/components';
import { QueryContent } from '@/features/errors/QueryContent';
import { useTabBarInset } from '@/features/home/useTabBarInset';
import type { PagedQuery } from '@/features/session/usePagedLocalQuery';
import { useSyncRefreshControl } from '@/features/sync-status/useSyncRefreshControl';
import { spacing } from '@/theme';
import type { OrderSearch } from './order-search';

interface OrderListProps<Order> {
  orders: PagedQuery<Order>;
  renderOrder: (order: Order) => ReactElement;
  search: OrderSearch;
  searchPlaceholder: string;
  onSearchChange: (search: OrderSearch) => void;
  /** Shown if there is no open order. */
  emptyState: ReactElement;
  /** These precede and follow the open orders, except during a search. */
  banner?: ReactNode;
  footer?: ReactElement;
}

/** One segment of the Orders tab. */
export function OrderList<Order extends { id: string }>({
  orders,
  renderOrder,
  search,
  searchPlaceholder,
  onSearchChange,
  emptyState,
  banner,
  footer,
}: OrderListProps<Order>): ReactNode {
  const { t } = useTranslation();
  const tabBarInset = useTabBarInset();
  const refreshControl = useSyncRefreshControl();
  const { text, isClosed } = search;

  function renderEmptyState(): ReactElement {
    if (text.trim() !== '')
      return (
        <EmptyState
          icon={SearchX}
          title={t('common.noMatches')}
          message={t('orders.noMatchesHint')}
        />
      );
    if (isClosed)
      return (
        <EmptyState
          icon={Archive}
          title={t('orders.noClosedOrders')}
          message={t('orders.noClosedOrdersHint')}
        />
      );
    return emptyState;
  }

  const { data: listedOrders, isPlaceholderData } = orders.query;
  const isSearchable = text !== '' || isPlaceholderData || listedOrders?.length !== 0;
  const isUnfiltered = text === '' && !isClosed;
  const header = (
    <VStack gap="xs">
      {isSearchable && (
        <SearchInput
          placeholder={searchPlaceholder}
          value={text}
          onChangeText={(newText) => onSearchChange({ text: newText, isClosed })}
        />
      )}
      {isUnfiltered && banner}
      <SectionHeader
        title={t(isClosed ? 'orders.filters.closed' : 'orders.filters.open')}
        action={{
          label: t(isClosed ? 'orders.filters.showOpen' : 'orders.filters.showClosed'),
          onPress: () => onSearchChange({ text, isClosed: !isClosed }),
        }}
      />
    </VStack>
  );

  return (
    <QueryContent query={orders.query}>
      {(data) => (
        <VirtualList
          data={data}
          keyExtractor={(order) => order.id}
          renderItem={({ item }) => renderOrder(item)}
          ListHeaderComponent={header}
          ListEmptyComponent={renderEmptyState()}
          ListFooterComponent={isUnfiltered ? footer : null}
          contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: tabBarInset }}
          refreshControl={refreshControl}
          keyboardDismissMode="on-drag"
          onEndReached={orders.loadMore}
        />
      )}
    </QueryContent>
  );
}
