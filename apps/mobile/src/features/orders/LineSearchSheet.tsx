import type { Product } from '@spineout/logic';
import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { useSheet } from '@/components';
import { ProductSearchSheet } from '@/features/products/ProductSearchSheet';

export interface LineSearchSheetHandle {
  open: () => void;
}

interface LineSearchSheetProps {
  ref: Ref<LineSearchSheetHandle>;
  onSelect: (product: Product) => Promise<void>;
}

/** Keeps its own open state, so that opening and closing it does not render the editor's lines. */
export function LineSearchSheet({ ref, onSelect }: LineSearchSheetProps): ReactNode {
  const { open, props } = useSheet();
  useImperativeHandle(ref, () => ({ open }), [open]);
  return <ProductSearchSheet {...props} onSelect={onSelect} />;
}
