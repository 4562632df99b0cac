import {
  buildProductSearchText,
  getLocationKey,
  isLowStock,
  tableSchemas,
  type Row,
  type TableName,
} from '@spineout/logic';
import { z } from 'zod';
import type { SqlValue } from '@/platform/database-driver';

type ColumnEncoder<Table extends TableName> = (row: Row<Table>) => SqlValue;
type DerivedColumns<Table extends TableName> = Record<string, ColumnEncoder<Table>>;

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
  derivedColumns: string[];
  /** The row's fields followed by `derivedColumns`, in the order of `encodeRow`. */
  allColumns: string[];
  createEncoder: (column: string) => ColumnEncoder<Table>;
  encodeRow: (row: Row<Table>) => SqlValue[];
  /** The SQL for a row as JSON. One text value crosses the driver faster than a value per column. */
  jsonExpression: string;
}

const codecsByTable = new Map<TableName, unknown>();

export function getRowCodec<Table extends TableName>(table: Table): RowCodec<Table> {
  if (!codecsByTable.has(table)) codecsByTable.set(table, createRowCodec(table));
  return codecsByTable.get(table) as RowCodec<Table>;
}

function createRowCodec<Table extends TableName>(table: Table): RowCodec<Table> {
  const shape: Record<string, z.ZodType> = tableSchemas[table].shape;
  const jsonArguments = Object.entries(shape).map(
    ([column, schema]) => `'${column}', ${buildJsonValue(column, schema)}`,
  );
  const derivations: DerivedColumns<Table> = DERIVED_COLUMNS[table] ?? {};
  const derivedColumns = Object.keys(derivations);
  const allColumns = [...Object.keys(shape), ...derivedColumns];
  const createEncoder = (column: string): ColumnEncoder<Table> =>
    derivations[column] ?? ((row: Record<string, unknown>) => encodeValue(row[column]));
  const encoders = allColumns.map(createEncoder);

  return {
    derivedColumns,
    allColumns,
    createEncoder,
    encodeRow: (row) => encoders.map((encodeColumn) => encodeColumn(row)),
    jsonExpression: `json_object(${jsonArguments.join()})`,
  };
}

function buildJsonValue(column: string, schema: z.ZodType): string {
  if (schema instanceof z.ZodBoolean) return `json(iif(${column}, 'true', 'false'))`;
  if (schema instanceof z.ZodObject || schema instanceof z.ZodArray) return `json(${column})`;
  return column;
}

function encodeValue(value: unknown): SqlValue {
  if (value === null || typeof value === 'string' || typeof value === 'number') return value;
  return typeof value === 'boolean' ? Number(value) : JSON.stringify(value);
}
