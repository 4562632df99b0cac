import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type Ref } from 'react';
import { useAccount } from '@/features/session/AccountContext';
import type { AddLineProps } from './AddLineButtons';
import type { LineSearchSheetHandle } from './LineSearchSheet';
import { type LineRemoval, useLineRemoval } from './useLineRemoval';

export interface LineEditor<Line> {
  isEditable: boolean;
  isScanning: boolean;
  addLineProps: AddLineProps;
  stopScanning: () => void;
  searchSheetRef: Ref<LineSearchSheetHandle>;
  /** The line whose sheet is open. */
  editedLine: Line | null;
  /** Opens the line's sheet, or its product if the line is not editable. */
  openLine: (line: Line) => void;
  closeLine: () => void;
  removeLine: (line: Line) => void;
}

/** The state of a screen that edits the lines of an order or a return. */
export function useLineEditor<Line extends { productId: string }>(
  hasEditableStatus: boolean,
  buildRemoval: (line: Line) => LineRemoval,
): LineEditor<Line> {
  const navigation = useNavigation();
  const { isReadOnly } = useAccount();
  const removeWithUndo = useLineRemoval();
  const searchSheetRef = useRef<LineSearchSheetHandle>(null);
  const [isScannerOpen, setIsScannerOpen] = useState(false);
  const [editedLine, setEditedLine] = useState<Line | null>(null);
  const isEditable = hasEditableStatus && !isReadOnly;

  function openLine(line: Line): void {
    if (isEditable) setEditedLine(line);
    else navigation.navigate('ProductDetail', { productId: line.productId });
  }

  function removeLine(line: Line): void {
    setEditedLine(null);
    removeWithUndo(buildRemoval(line));
  }

  return {
    isEditable,
    isScanning: isScannerOpen && isEditable,
    addLineProps: {
      onScan: () => setIsScannerOpen(true),
      onSearch: () => searchSheetRef.current?.open(),
    },
    stopScanning: () => setIsScannerOpen(false),
    searchSheetRef,
    editedLine,
    openLine,
    closeLine: () => setEditedLine(null),
    removeLine,
  };
}
