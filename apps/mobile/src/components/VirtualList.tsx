import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** Every long list uses this instead of FlashList. A row that is added at the top stays visible. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}

/**
 * Drops a layout event that arrives after its cell was removed or recycled. FlashList 2.3 throws if
 * the list has become shorter than that event's index.
 */
function ListCell({ index, onLayout, ...viewProps }: ViewProps & { index: number }): ReactNode {
  const mountedIndexRef = useRef<number | null>(null);
  useLayoutEffect(() => {
    mountedIndexRef.current = index;
    return () => {
      mountedIndexRef.current = null;
    };
  }, [index]);

  return (
    <View
      {...viewProps}
      onLayout={(event) => {
        if (mountedIndexRef.current === index) onLayout?.(event);
      }}
    />
  );
}
