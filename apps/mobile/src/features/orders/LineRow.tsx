import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { groupRowStyle, HStack, ProductCover, Text, Touchable, VStack } from '@/components';
import { spacing } from '@/theme';
import type { LineProduct } from './line-product';

/** Below this window width, the cover is omitted to leave room for the title. */
const MIN_WIDTH_WITH_COVER = 360;

interface LineRowProps extends PropsWithChildren {
  product: LineProduct;
  /** A control or a status at the end of the row. It is not part of the pressable area. */
  trailing: ReactNode;
  onPress?: () => void;
}

/** A product on an order or a delivery. `children` are the details below its title. */
export function LineRow({ product, trailing, onPress, children }: LineRowProps): ReactNode {
  const { width } = useWindowDimensions();
  const content = (
    <>
      {width >= MIN_WIDTH_WITH_COVER && <ProductCover product={product} />}
      <VStack isFlexible>
        <Text variant="rowTitle" numberOfLines={2}>
          {product.title}
        </Text>
        {children}
      </VStack>
    </>
  );
  return (
    <HStack style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {trailing}
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.md },
  content: { ...groupRowStyle, flex: 1, paddingRight: spacing.sm },
});
