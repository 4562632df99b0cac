import { tableSchemas, type Row, type TableName } from '@spineout/logic';
import { z } from 'zod';
import type { SqlValue } from '@/platform/database-driver';
import { DERIVED_COLUMNS, type DerivedColumn } from './derived-columns';

type ColumnEncoder<Table extends TableName> = (row: Row<Table>) => SqlValue;

/** Converts between the rows of one table and SQLite values, which lack booleans and objects. */
export interface RowCodec<Table extends TableName> {
  /** The row's fields followed by the derived columns, in the order of `encodeRow`. */
  allColumns: string[];
  createEncoder: (column: string) => ColumnEncoder<Table>;
  encodeRow: (row: Row<Table>) => SqlValue[];
  /** The SQL for a row as a JSON array, which crosses the driver faster than a value per column. */
  jsonExpression: string;
  decodeRow: (rowJson: string) => Row<Table>;
}

const codecsByTable = new Map<TableName, unknown>();

export function getRowCodec<Table extends TableName>(table: Table): RowCodec<Table> {
  if (!codecsByTable.has(table)) codecsByTable.set(table, createRowCodec(table));
  return codecsByTable.get(table) as RowCodec<Table>;
}

function createRowCodec<Table extends TableName>(table: Table): RowCodec<Table> {
  const shape: Record<string, z.ZodType> = tableSchemas[table].shape;
  const fields = Object.keys(shape);
  const jsonValues = Object.entries(shape).map(([field, schema]) => buildJsonValue(field, schema));
  const derivedColumns: DerivedColumn<Table>[] = DERIVED_COLUMNS[table] ?? [];
  const allColumns = [...fields, ...derivedColumns.map(({ name }) => name)];
  const createEncoder = (column: string): ColumnEncoder<Table> =>
    derivedColumns.find(({ name }) => name === column)?.deriveValue ??
    ((row: Record<string, unknown>) => encodeValue(row[column]));
  const encoders = allColumns.map(createEncoder);

  return {
    allColumns,
    createEncoder,
    encodeRow: (row) => encoders.map((encodeColumn) => encodeColumn(row)),
    jsonExpression: `json_array(${jsonValues.join()})`,
    decodeRow: createRowDecoder(fields),
  };
}

function createRowDecoder<DecodedRow>(fields: string[]): (rowJson: string) => DecodedRow {
  // Copying an object that has every field is faster than adding the fields one by one.
  const emptyRow: Record<string, unknown> = Object.fromEntries(
    fields.map((field) => [field, null]),
  );
  return (rowJson) => {
    const values = JSON.parse(rowJson) as unknown[];
    const row = { ...emptyRow };
    fields.forEach((field, index) => {
      row[field] = values[index];
    });
    return row as DecodedRow;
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
