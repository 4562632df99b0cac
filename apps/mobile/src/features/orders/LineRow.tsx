import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupRowStyle, HStack, Text, Touchable, VStack } from '@/components';
import { spacing } from '@/theme';
import type { LineProduct } from './line-product';
import { RowCover } from './RowCover';

interface LineRowProps extends PropsWithChildren {
  product: LineProduct;
  /** Pills at the end of the pressable area. */
  status?: ReactNode;
  /** A control that follows the pressable area. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A product on an order or a delivery. `children` are the details below its title. */
export function LineRow({ product, status, trailing, onPress, children }: LineRowProps): ReactNode {
  const content = (
    <>
      <RowCover product={product} />
      <VStack isFlexible>
        <Text variant="rowTitle" numberOfLines={2}>
          {product.title}
        </Text>
        {children}
      </VStack>
      {status}
    </>
  );
  const contentStyle = [styles.content, !!trailing && styles.contentBeforeControl];
  return (
    <HStack style={!!trailing && styles.rowWithControl}>
      {onPress ? (
        <Touchable onPress={onPress} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {trailing}
    </HStack>
  );
}

const styles = StyleSheet.create({
  rowWithControl: { paddingRight: spacing.md },
  content: { ...groupRowStyle, flex: 1 },
  contentBeforeControl: { paddingRight: spacing.sm },
});
