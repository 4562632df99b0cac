import bwipjs from 'bwip-js/node';
import type { PdfDocument } from './document';

/** 0.34 mm, near the nominal EAN size, and a whole number of dots at 300 and 600 dpi. */
const MODULE_WIDTH = 0.96;

/** Returns the alternating bar and space widths, in modules, of an EAN-8 or EAN-13 `code`. */
export function encodeBarcode(code: string): number[] {
  const [symbol] = bwipjs.raw({ bcid: code.length === 8 ? 'ean8' : 'ean13', text: code });
  if (!symbol || !('sbs' in symbol)) throw new Error(`code ${code} has no linear encoding`);
  return symbol.sbs;
}

export function drawBarcode(
  document: PdfDocument,
  moduleCounts: number[],
  { centerX, top, height }: { centerX: number; top: number; height: number },
): void {
  const widths = moduleCounts.map((moduleCount) => moduleCount * MODULE_WIDTH);
  let left = centerX - widths.reduce((sum, width) => sum + width, 0) / 2;
  for (const [index, width] of widths.entries()) {
    if (index % 2 === 0) document.rect(left, top, width, height);
    left += width;
  }
  document.fill('black');
}
