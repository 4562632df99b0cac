import {
  buildProductSearchText,
  getLocationKey,
  isLowStock,
  tableSchemas,
  type Row,
  type TableName,
} from '@spineout/logic';
import { z } from 'zod';
import type { SqlRow, SqlValue } from '@/platform/database-driver';

type DerivedColumns<Table extends TableName> = Record<string, (row: Row<Table>) => SqlValue>;

// These columns let SQL filter by a rule of packages/logic without restating it.
const DERIVED_COLUMNS: { [Table in TableName]?: DerivedColumns<Table> } = {
  products: {
    searchText: buildProductSearchText,
    locationKey: (product) => getLocationKey(product.location),
    isLowStock: (product) => Number(isLowStock(product)),
  },
};

/** Converts between the rows of one table and SQLite values, which lack booleans and objects. */
export interface RowCodec<Table extends TableName> {
  fieldColumns: string[];
  /** `fieldColumns` followed by the derived columns, in the order of `encodeRow`. */
  allColumns: string[];
  encodeRow: (row: Row<Table>) => SqlValue[];
  /** Converts `sqlRow` in place. */
  decodeRow: (sqlRow: SqlRow) => Row<Table>;
}

const codecsByTable = new Map<TableName, unknown>();

export function getRowCodec<Table extends TableName>(table: Table): RowCodec<Table> {
  if (!codecsByTable.has(table)) codecsByTable.set(table, createRowCodec(table));
  return codecsByTable.get(table) as RowCodec<Table>;
}

function createRowCodec<Table extends TableName>(table: Table): RowCodec<Table> {
  const shape: Record<string, z.ZodType> = tableSchemas[table].shape;
  const fieldColumns = Object.keys(shape);
  const booleanColumns = fieldColumns.filter((column) => shape[column] instanceof z.ZodBoolean);
  const jsonColumns = fieldColumns.filter(
    (column) => shape[column] instanceof z.ZodObject || shape[column] instanceof z.ZodArray,
  );
  const derivedColumns: DerivedColumns<Table> = DERIVED_COLUMNS[table] ?? {};
  const derivations = Object.values(derivedColumns);

  return {
    fieldColumns,
    allColumns: [...fieldColumns, ...Object.keys(derivedColumns)],

    encodeRow(row) {
      const fields: Record<string, unknown> = row;
      const values = fieldColumns.map((column) => encodeValue(fields[column]));
      for (const deriveValue of derivations) values.push(deriveValue(row));
      return values;
    },

    decodeRow(sqlRow) {
      const fields: Record<string, unknown> = sqlRow;
      for (const column of booleanColumns) fields[column] = sqlRow[column] === 1;
      for (const column of jsonColumns) fields[column] = JSON.parse(String(sqlRow[column]));
      return fields as Row<Table>;
    },
  };
}

function encodeValue(value: unknown): SqlValue {
  if (value === null || typeof value === 'string' || typeof value === 'number') return value;
  return typeof value === 'boolean' ? Number(value) : JSON.stringify(value);
}
