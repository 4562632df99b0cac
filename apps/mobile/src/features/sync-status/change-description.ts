import type { NavigationAction } from '@react-navigation/native';
import type { FieldValue, Mutation, OutboxItem, Row, TableName } from '@spineout/logic';
import type { TFunction } from 'i18next';
import type { IconSource } from '@/components';
import type { SqlExecutor } from '@/database/local-database';
import type { Formatters } from '@/features/format/FormattersProvider';

// Each feature area implements these types, so that the sync panel speaks in a bookseller's words.

export interface DescriptionContext {
  executor: SqlExecutor;
  t: TFunction;
  formatters: Formatters;
}

/** Either queues `mutations` in place of the rejected items, or opens the screen concerned. */
export type Remedy = { label: string } & (
  { mutations: Mutation[] } | { navigationAction: NavigationAction }
);

export interface ChangeDescription {
  icon: IconSource;
  /** What was done, such as "Sold 1". */
  title: string;
  /** What it was done to, such as "Middlemarch". */
  subject: string;
  /** Replaces "Not saved: <title>" and the subject in the card of a rejection. */
  rejectedTitle?: string;
  /** Replaces the text of the rejection's error code. */
  rejectedReason?: string;
  /** Offered only if the items were rejected. */
  remedies?: Remedy[];
}

export interface ItemDescriber<Item = OutboxItem> {
  /** Items with the same key are shown as one entry. By default, each item is its own entry. */
  getGroupKey?(item: Item): string;
  describeItems(
    context: DescriptionContext,
    items: [Item, ...Item[]],
    errorCode: string | null,
  ): Promise<ChangeDescription>;
}

/** One describer per mutation handler, keyed by `<table>.<op>`. */
export type ItemDescribers = {
  [Item in OutboxItem as `${Item['table']}.${Item['op']}`]: ItemDescriber<Item>;
};

export interface FieldDescription {
  label: string;
  /** Without it, the value is shown as text. */
  formatValue?: (value: NonNullable<FieldValue>) => string;
}

export interface RowDescription {
  subject: string;
  fields: Partial<Record<string, FieldDescription>>;
}

export interface RowDescriber<DescribedRow = Row<TableName>> {
  describeRow(
    context: DescriptionContext,
    row: DescribedRow,
  ): RowDescription | Promise<RowDescription>;
}

/** One describer per table whose update handler logs edit conflicts. */
export type RowDescribers = { [Table in TableName]?: RowDescriber<Row<Table>> };
