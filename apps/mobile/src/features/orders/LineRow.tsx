import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupRowStyle, HStack, Text, Touchable, VStack } from '@/components';
import { spacing } from '@/theme';
import type { LineProduct } from './line-product';
import { RowCover } from './RowCover';

interface LineRowProps extends PropsWithChildren {
  product: LineProduct;
  /** A control or a status at the end of the row. It is not part of the pressable area. */
  trailing: ReactNode;
  onPress?: () => void;
}

/** A product on an order or a delivery. `children` are the details below its title. */
export function LineRow({ product, trailing, onPress, children }: LineRowProps): ReactNode {
  const content = (
    <>
      <RowCover product={product} />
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
