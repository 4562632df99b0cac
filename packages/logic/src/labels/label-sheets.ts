import { z } from 'zod';

export const MAX_LABEL_COUNT = 2_000;

export const labelSheetNameSchema = z.enum(['a4_21', 'a4_24', 'a4_40', 'letter_30', 'letter_20']);
export type LabelSheetName = z.infer<typeof labelSheetNameSchema>;

/** A grid of labels that is centered on its page, with no gap between rows. */
export interface LabelSheet {
  paperSize: 'A4' | 'LETTER';
  /** The Avery template number, which other makers also print on their packs. */
  templateNumber: string;
  columnCount: number;
  rowCount: number;
  widthMm: number;
  heightMm: number;
  columnGapMm: number;
}

export const LABEL_SHEETS: Record<LabelSheetName, LabelSheet> = {
  a4_21: {
    paperSize: 'A4',
    templateNumber: 'L7160',
    columnCount: 3,
    rowCount: 7,
    widthMm: 63.5,
    heightMm: 38.1,
    columnGapMm: 2.54,
  },
  a4_24: {
    paperSize: 'A4',
    templateNumber: 'L7159',
    columnCount: 3,
    rowCount: 8,
    widthMm: 63.5,
    heightMm: 33.9,
    columnGapMm: 2.54,
  },
  a4_40: {
    paperSize: 'A4',
    templateNumber: 'L7654',
    columnCount: 4,
    rowCount: 10,
    widthMm: 45.7,
    heightMm: 25.4,
    columnGapMm: 2.6,
  },
  letter_30: {
    paperSize: 'LETTER',
    templateNumber: '5160',
    columnCount: 3,
    rowCount: 10,
    widthMm: 66.675,
    heightMm: 25.4,
    columnGapMm: 3.175,
  },
  letter_20: {
    paperSize: 'LETTER',
    templateNumber: '5161',
    columnCount: 2,
    rowCount: 10,
    widthMm: 101.6,
    heightMm: 25.4,
    columnGapMm: 4.7625,
  },
};

export function countLabelsPerSheet({ columnCount, rowCount }: LabelSheet): number {
  return columnCount * rowCount;
}
