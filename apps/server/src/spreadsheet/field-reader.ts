import {
  isIsbn,
  MAX_TEXT_LENGTH,
  noteSchema,
  nullableTextSchema,
  unescapeCsvCell,
  type ValidProductCode,
} from '@spineout/logic';
import { isLongCode, parseCodeCell, unwrapCodeCell } from './code-cells';
import type { ColumnMapping, Field } from './columns';
import { NUMBER_DECIMAL_PLACES, parseNumberCell, type DecimalSeparator } from './number-cells';
import { RowError } from './row-error';
import { hasValue, type SheetRow, type Spreadsheet } from './spreadsheet';

// What people and tills write in a number or code column that has no value.
const PLACEHOLDER_PATTERN = /^(\p{Sc}?\s*[-–—]*|#?n\/?a|null|none|variable)$/iu;
const REPLACEMENT_CHARACTER = '\ufffd';

export interface NumberRange {
  /** The result is an integer scaled by 10^`decimalPlaces`, as are `min` and `max`. */
  decimalPlaces?: number;
  min?: number;
  max: number;
  /** Rounds further decimals, which are otherwise an error. */
  isRounded?: boolean;
}

/** Reads typed fields from the rows of a sheet. An empty cell is null; a bad one a `RowError`. */
export class FieldReader {
  constructor(
    readonly sheet: Spreadsheet,
    readonly mapping: ColumnMapping,
    readonly decimalSeparator: DecimalSeparator | null = null,
  ) {}

  /** Rejects a row whose cells may be shifted, and a line of text that is not part of the table. */
  validateCellCount({ cells }: SheetRow): void {
    const { headers, rowCellCount } = this.sheet;
    if (cells.length > rowCellCount || cells.findLastIndex(hasValue) >= headers.length) {
      throw new RowError('extra_cells');
    }
    if (cells.length === 1 && headers.length > 1 && !cells.some(isLongCode)) {
      throw new RowError('missing_cells');
    }
  }

  /** Returns the non-empty cells in the columns of `field`. */
  getCells(row: SheetRow, field: Field): string[] {
    return (this.mapping[field] ?? []).map((index) => row.cells[index] ?? '').filter(hasValue);
  }

  readText(row: SheetRow, field: Field): string | null {
    const [cell] = this.getCells(row, field);
    return cell === undefined ? null : parseText(unescapeCsvCell(cell), field);
  }

  /** An anthology's list of authors can exceed `MAX_TEXT_LENGTH`. It then ends in an ellipsis. */
  readAuthor(row: SheetRow): { author: string | null; isAuthorShortened: boolean } {
    const [cell = ''] = this.getCells(row, 'author');
    if (cell.length <= MAX_TEXT_LENGTH) {
      return { author: this.readText(row, 'author'), isAuthorShortened: false };
    }
    const author = parseText(`${cell.slice(0, MAX_TEXT_LENGTH - 1)}…`, 'author');
    return { author, isAuthorShortened: true };
  }

  readSku(row: SheetRow): string | null {
    const [cell] = this.getCells(row, 'sku');
    return cell === undefined ? null : parseText(cell.replace(/^'|^="(.*)"$/, '$1'), 'sku');
  }

  readNumber(row: SheetRow, field: Field, range: NumberRange): number | null {
    const [value] = this.getCells(row, field);
    if (value === undefined || PLACEHOLDER_PATTERN.test(value)) return null;

    const { decimalPlaces = 0, min = 0, max, isRounded = false } = range;
    // A field whose maximum is below 1,000, such as the tax rate 8.875, has no digit grouping.
    const allowsGrouping = max >= 1000 * 10 ** decimalPlaces;
    const cellSeparator = value.includes(',') ? ',' : '.';
    const millionths = parseNumberCell(
      value,
      allowsGrouping ? this.decimalSeparator : cellSeparator,
    );
    if (typeof millionths === 'string') throw new RowError(millionths, { field, value });

    const number = millionths / 10 ** (NUMBER_DECIMAL_PLACES - decimalPlaces);
    if (number < min || number > max) throw new RowError('out_of_range', { field, value });
    if (!isRounded && !Number.isInteger(number)) {
      throw new RowError('too_many_decimals', { field, value });
    }
    return Math.round(number);
  }

  /**
   * Returns the valid codes in order of preference, or else an ISBN from the SKU column. `error`
   * is set if the row has a code but none that is valid.
   */
  readCodes(row: SheetRow): { codes: ValidProductCode[]; error?: RowError } {
    const parsedCells = (this.mapping.code ?? []).flatMap((index) => {
      const value = row.cells[index] ?? '';
      if (PLACEHOLDER_PATTERN.test(unwrapCodeCell(value))) return [];
      return { value, result: parseCodeCell(value, this.sheet.headers[index] ?? '') };
    });
    const codes = parsedCells.map(({ result }) => result).filter((result) => result.isValid);
    if (codes.length > 0) return { codes };

    const skuCode = parseCodeCell(this.getCells(row, 'sku')[0] ?? '', 'SKU');
    if (skuCode.isValid && isIsbn(skuCode.code)) return { codes: [skuCode] };

    const [firstCell] = parsedCells;
    if (!firstCell || firstCell.result.isValid) return { codes };
    const { result, value } = firstCell;
    return { codes, error: new RowError(result.error, { field: 'code', value }) };
  }
}

export function normalizeSpacing(text: string): string {
  return text.replace(/\r\n?/g, '\n').replaceAll('\u00a0', ' ');
}

/** Applies the limits of stored text. */
export function parseText(cell: string, field: Field): string | null {
  if (cell.includes(REPLACEMENT_CHARACTER)) throw new RowError('undecodable_text', { field });
  const schema = field === 'notes' ? noteSchema : nullableTextSchema;
  const result = schema.safeParse(normalizeSpacing(cell));
  if (!result.success) throw new RowError('invalid_text', { field });
  return result.data;
}

/** Returns every cell in the columns of `fields`. */
export function listFieldCells(
  sheet: Spreadsheet,
  mapping: ColumnMapping,
  fields: Field[],
): string[] {
  const columnIndexes = fields.flatMap((field) => mapping[field] ?? []);
  return columnIndexes.flatMap((index) => sheet.rows.map((row) => row.cells[index] ?? ''));
}
