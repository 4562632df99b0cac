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

/** The column aliases of each query are the headers of its file. */
export const QUERY_BUILDERS: Record<ExportName, (store: Store) => SQL> = {
  // The product import recognizes these headers.
  products: (store) => sql`
    select product.code as "Code", sku as "SKU", ${formatEnum('kind')} as "Kind", title as "Title",
      author as "Author", publisher as "Publisher", category as "Category", location as "Location",
      ${formatMoney(store, 'nullif(retail_price, 0)')} as "Price",
      ${formatMoney(store, 'nullif(cost_price, 0)')} as "Cost",
      ${formatRate('tax_rate')} as "Tax rate", on_hand as "On hand",
      reorder_level as "Reorder level", supplier.name as "Supplier", notes as "Notes"
    from products product
    ${joinParent('suppliers', 'supplier', 'product', 'supplier_id')}
    where product.store_id = ${store.id} and not product.archived
    order by title, code`,

  movements: (store) => sql`
    select ${formatTime(store, 'occurred_at')} as "Time", code as "Code", title as "Title",
      delta as "Change",
      case
        when reason = 'sale_adjust' and ref_id is not null then 'Undo'
        when reason = 'sale_adjust' and delta < 0 then 'Sale'
        when reason = 'sale_adjust' then 'Refund'
        when reason = 'receive' then 'Delivery'
        when reason = 'count_adjust' then 'Count'
        else ${formatEnum('reason')}
      end as "Reason",
      display_name as "Member", movement.note as "Note"
    from stock_movements movement
    ${joinParent('products', 'product', 'movement', 'product_id')}
    ${joinParent('members', 'member', 'movement', 'member_id')}
    where movement.store_id = ${store.id}
    order by occurred_at, movement.id`,

  'purchase-orders': (store) => sql`
    select number as "Order", supplier.name as "Supplier", ${formatEnum('status')} as "Status",
      ${formatTime(store, 'purchase.created_at')} as "Created",
      ${formatTime(store, 'sent_at')} as "Sent", code as "Code", title as "Title",
      qty_ordered as "Ordered", qty_received as "Received",
      ${formatMoney(store, 'unit_cost')} as "Unit cost", ${formatRate('line.tax_rate')} as "Tax rate",
      purchase.note as "Note"
    from purchase_orders purchase
    left join purchase_lines line on line.store_id = purchase.store_id and line.po_id = purchase.id
    ${joinParent('suppliers', 'supplier', 'purchase', 'supplier_id')}
    ${joinParent('products', 'product', 'line', 'product_id')}
    where purchase.store_id = ${store.id}
    order by number, line.created_at, line.id`,

  // The deposit is on an order's first line only, so that its column can be summed.
  'customer-orders': (store) => sql`
    select customer_label as "Customer", contact_note as "Contact",
      ${formatEnum('status')} as "Status",
      ${formatTime(store, 'customer_order.created_at')} as "Created", due_date::text as "Due",
      case row_number() over (partition by customer_order.id order by line.created_at, line.id)
        when 1 then ${formatMoney(store, 'deposit')}
      end as "Deposit",
      code as "Code", title as "Title", qty as "Quantity", line.reserved as "Reserved",
      ${formatMoney(store, 'unit_price')} as "Unit price",
      ${formatRate('line.tax_rate')} as "Tax rate"
    from customer_orders customer_order
    left join customer_order_lines line
      on line.store_id = customer_order.store_id and line.order_id = customer_order.id
    ${joinParent('products', 'product', 'line', 'product_id')}
    where customer_order.store_id = ${store.id}
    order by customer_order.created_at, customer_order.id, line.created_at, line.id`,

  suppliers: (store) => sql`
    select name as "Supplier", contact_note as "Contact", account_number as "Account number",
      lead_days as "Lead days", ${formatRate('discount_rate')} as "Discount",
      case when archived then 'Yes' else 'No' end as "Archived"
    from suppliers
    where store_id = ${store.id}
    order by name`,

  counts: (store) => sql`
    select stock_count.name as "Count", scope_location as "Location",
      ${formatTime(store, 'applied_at')} as "Applied", code as "Code", title as "Title",
      ${formatEnum('outcome')} as "Result", expected as "Expected", counted as "Counted",
      variance as "Difference", ${formatMoney(store, 'unit_cost')} as "Unit cost",
      ${formatMoney(store, 'variance::bigint * unit_cost')} as "Difference at cost",
      resulting_on_hand as "Resulting stock"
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

/** `partly_received` becomes "Partly received". */
function formatEnum(column: string): SQL {
  return sql.raw(`upper(left(${column}, 1)) || replace(substr(${column}, 2), '_', ' ')`);
}
