import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { ProductCover } from '@/components';

const MIN_WINDOW_WIDTH = 360;

/** The cover in a row with a trailing control or amount. A narrow window omits it for the title. */
export function RowCover(props: ComponentProps<typeof ProductCover>): ReactNode {
  const { width } = useWindowDimensions();
  return width >= MIN_WINDOW_WIDTH ? <ProductCover {...props} /> : null;
}
