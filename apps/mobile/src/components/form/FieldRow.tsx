import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HStack, VStack } from '../Stack';

/** Lays short fields out in equal columns. */
export function FieldRow({ children }: PropsWithChildren): ReactNode {
  return (
    <HStack gap="md" style={styles.row}>
      {Children.map(children, (field) => field && <VStack isFlexible>{field}</VStack>)}
    </HStack>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
