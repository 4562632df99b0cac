import type { PropsWithChildren, ReactNode } from 'react';
import { FirstLineFooter } from './AddLineButtons';
import { StopScanningFooter } from './StopScanningFooter';
import type { LineEditor } from './useLineEditor';

interface LineEditorFooterProps<Line> extends PropsWithChildren {
  editor: LineEditor<Line>;
  lineCount: number;
}

/** Shows `children` unless the scanner is open or the first line has yet to be added. */
export function LineEditorFooter<Line>({
  editor,
  lineCount,
  children,
}: LineEditorFooterProps<Line>): ReactNode {
  if (editor.isScanning) return <StopScanningFooter onPress={editor.stopScanning} />;
  if (editor.isEditable && lineCount === 0) return <FirstLineFooter {...editor.addLineProps} />;
  return children;
}
