import { getCurrencyDecimalPlaces, type Store } from '@spineout/logic';
import { sql, type SQL } from 'drizzle-orm';

export const EXPORT_NAMES = [
  'products',
  'movements',
  'purchase-orders',
  'customer-orders',
  'suppliers',
  'counts',
] as const;
export type ExportName = (typeof EXPORT_NAMES)[number];

/** Each column name is a key of `HEADERS` in export-wording.ts. */
export const QUERY_BUILDERS: Record<ExportName, (store: Store) => SQL> = {
  products: (store) => sql`
    select code, sku, kind, title, author, publisher, category, location,
      ${formatMoney(store, 'nullif(retail_price, 0)')} as retail_price,
      ${formatMoney(store, 'nullif(cost_price, 0)')} as cost_price,
      ${formatRate('tax_rate')} as tax_rate, on_hand, reorder_level, supplier.name as supplier, notes
    from products product
    ${joinParent('suppliers', 'supplier', 'product', 'supplier_id')}
    where product.store_id = ${store.id} and not product.archived
    order by title, code`,

  movements: (store) => sql`
    select ${formatTime(store, 'occurred_at')} as time, code, title, delta,
      case
        when reason = 'sale_adjust' and ref_id is not null then 'undo'
        when reason = 'sale_adjust' and delta > 0 then 'refund'
        when reason = 'manual' and is_correction then 'quantity_set'
        when reason = 'manual' and delta > 0 then 'undo'
        else reason
      end as reason,
      display_name, movement.note
    from stock_movements movement
    ${joinParent('products', 'product', 'movement', 'product_id')}
    ${joinParent('members', 'member', 'movement', 'member_id')}
    where movement.store_id = ${store.id}
    order by occurred_at, movement.id`,

  'purchase-orders': (store) => sql`
    select number, supplier.name as supplier, status,
      ${formatTime(store, 'purchase.created_at')} as created, ${formatTime(store, 'sent_at')} as sent,
      code, title, qty_ordered, qty_received, ${formatMoney(store, 'unit_cost')} as unit_cost,
      ${formatRate('line.tax_rate')} as tax_rate, purchase.note
    from purchase_orders purchase
    left join purchase_lines line on line.store_id = purchase.store_id and line.po_id = purchase.id
    ${joinParent('suppliers', 'supplier', 'purchase', 'supplier_id')}
    ${joinParent('products', 'product', 'line', 'product_id')}
    where purchase.store_id = ${store.id}
    order by number, line.created_at, line.id`,

  // The deposit is on an order's first line only, so that its column can be summed.
  'customer-orders': (store) => sql`
    select customer_label, contact_note, status,
      ${formatTime(store, 'customer_order.created_at')} as created, due_date::text,
      case row_number() over (partition by customer_order.id order by line.created_at, line.id)
        when 1 then ${formatMoney(store, 'deposit')}
      end as deposit,
      code, title, qty, line.reserved, ${formatMoney(store, 'unit_price')} as unit_price,
      ${formatRate('line.tax_rate')} as tax_rate
    from customer_orders customer_order
    left join customer_order_lines line
      on line.store_id = customer_order.store_id and line.order_id = customer_order.id
    ${joinParent('products', 'product', 'line', 'product_id')}
    where customer_order.store_id = ${store.id}
    order by customer_order.created_at, customer_order.id, line.created_at, line.id`,

  suppliers: (store) => sql`
    select name as supplier, contact_note, account_number, lead_days,
      ${formatRate('discount_rate')} as discount_rate, archived::text
    from suppliers
    where store_id = ${store.id}
    order by name`,

  counts: (store) => sql`
    select stock_count.name as count_name, scope_location as location,
      ${formatTime(store, 'applied_at')} as applied, code, title, outcome, expected, counted,
      variance, ${formatMoney(store, 'unit_cost')} as unit_cost,
      ${formatMoney(store, 'variance::bigint * unit_cost')} as variance_amount, resulting_on_hand
    from counts stock_count
    join count_lines line on line.store_id = stock_count.store_id and line.count_id = stock_count.id
    ${joinParent('products', 'product', 'line', 'product_id')}
    where stock_count.store_id = ${store.id} and status = 'applied'
    order by applied_at, title, code`,
};

// The functions below take SQL fragments from this file only, never a value from a request.

function joinParent(table: string, alias: string, childAlias: string, foreignKey: string): SQL {
  return sql.raw(`left join ${table} ${alias}
    on ${alias}.store_id = ${childAlias}.store_id and ${alias}.id = ${childAlias}.${foreignKey}`);
}

function formatMoney({ currency }: Store, minorUnits: string): SQL {
  const decimalPlaces = getCurrencyDecimalPlaces(currency);
  return sql.raw(`round((${minorUnits}) / 1e${decimalPlaces}, ${decimalPlaces})`);
}

function formatRate(rate: string): SQL {
  return sql.raw(`trim_scale(${rate} * 100) || '%'`);
}

function formatTime({ timeZone }: Store, timestamp: string): SQL {
  return sql`to_char(${sql.raw(timestamp)} at time zone ${timeZone}, 'YYYY-MM-DD HH24:MI:SS')`;
}
