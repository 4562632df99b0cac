import type {
  CountLineOutcome,
  CsvCell,
  CustomerOrderStatus,
  ProductKind,
  PurchaseOrderStatus,
  StockMovementReason,
} from '@spineout/logic';
import type { DocumentLanguage } from '../../pdf/schemas';

type Wording<Key extends string = string> = Record<Key, Record<DocumentLanguage, string>>;

// The product import recognizes these headers, and the wording of `KINDS`.
const PRODUCT_HEADERS: Wording = {
  code: { en: 'Code', ja: '商品コード' },
  sku: { en: 'SKU', ja: 'レジの商品番号' },
  kind: { en: 'Kind', ja: '書籍・雑貨' },
  title: { en: 'Title', ja: '書名・商品名' },
  author: { en: 'Author', ja: '著者' },
  publisher: { en: 'Publisher', ja: '出版社' },
  category: { en: 'Category', ja: 'ジャンル' },
  location: { en: 'Location', ja: '棚' },
  retail_price: { en: 'Price', ja: '本体価格' },
  cost_price: { en: 'Cost', ja: '仕入価格' },
  tax_rate: { en: 'Tax rate', ja: '税率' },
  on_hand: { en: 'On hand', ja: '在庫数' },
  reorder_level: { en: 'Reorder level', ja: '発注点' },
  supplier: { en: 'Supplier', ja: '仕入先' },
  notes: { en: 'Notes', ja: 'メモ' },
};

const HEADERS: Wording = {
  ...PRODUCT_HEADERS,
  time: { en: 'Time', ja: '日時' },
  delta: { en: 'Change', ja: '増減' },
  reason: { en: 'Reason', ja: '区分' },
  display_name: { en: 'Member', ja: '担当者' },
  note: { en: 'Note', ja: 'メモ' },
  number: { en: 'Order', ja: '発注番号' },
  status: { en: 'Status', ja: '状態' },
  created: { en: 'Created', ja: '作成日時' },
  sent: { en: 'Sent', ja: '発注日時' },
  qty_ordered: { en: 'Ordered', ja: '発注数' },
  qty_received: { en: 'Received', ja: '入荷数' },
  unit_cost: { en: 'Unit cost', ja: '仕入単価' },
  customer_label: { en: 'Customer', ja: 'お客様' },
  contact_note: { en: 'Contact', ja: '連絡先' },
  due_date: { en: 'Due', ja: 'お渡し予定日' },
  deposit: { en: 'Deposit', ja: '内金' },
  qty: { en: 'Quantity', ja: '数量' },
  reserved: { en: 'Reserved', ja: '取り置き数' },
  unit_price: { en: 'Unit price', ja: '単価' },
  account_number: { en: 'Account number', ja: '番線・書店コード' },
  lead_days: { en: 'Days to deliver', ja: '納品までの日数' },
  discount_rate: { en: 'Discount', ja: '割引率' },
  archived: { en: 'Archived', ja: 'アーカイブ済み' },
  count_name: { en: 'Count', ja: '棚卸名' },
  applied: { en: 'Applied', ja: '反映日時' },
  outcome: { en: 'Result', ja: '結果' },
  expected: { en: 'Expected', ja: '帳簿在庫' },
  counted: { en: 'Counted', ja: '実数' },
  variance: { en: 'Difference', ja: '差異' },
  variance_amount: { en: 'Difference at cost', ja: '差異金額（原価）' },
  resulting_on_hand: { en: 'Resulting stock', ja: '反映後の在庫' },
};

const KINDS: Wording<ProductKind> = {
  book: { en: 'Book', ja: '書籍' },
  merchandise: { en: 'Merchandise', ja: '雑貨' },
};

const REASONS: Wording<StockMovementReason | 'undo' | 'refund' | 'quantity_set'> = {
  sale_adjust: { en: 'Sale', ja: '販売' },
  refund: { en: 'Refund', ja: '返金' },
  undo: { en: 'Undo', ja: '取り消し' },
  receive: { en: 'Delivery', ja: '入荷' },
  customer_pickup: { en: 'Collected', ja: '客注お渡し' },
  supplier_return: { en: 'Returned to supplier', ja: '返品' },
  count_adjust: { en: 'Count', ja: '棚卸' },
  quantity_set: { en: 'Quantity set', ja: '在庫数の修正' },
  manual: { en: 'Written off', ja: '廃棄' },
};

const STATUSES: Wording<PurchaseOrderStatus | CustomerOrderStatus> = {
  draft: { en: 'Draft', ja: '下書き' },
  submitted: { en: 'Submitted', ja: '申請済み' },
  approved: { en: 'Approved', ja: '承認済み' },
  sent: { en: 'Sent', ja: '発注済み' },
  partly_received: { en: 'Partly received', ja: '一部入荷' },
  received: { en: 'Received', ja: '入荷済み' },
  closed: { en: 'Closed', ja: '終了' },
  open: { en: 'Open', ja: '受付' },
  ordered: { en: 'Ordered', ja: '発注済み' },
  ready: { en: 'Ready', ja: 'お渡し可' },
  collected: { en: 'Collected', ja: 'お渡し済み' },
  cancelled: { en: 'Cancelled', ja: 'キャンセル' },
};

const OUTCOMES: Wording<CountLineOutcome> = {
  counted: { en: 'Counted', ja: 'カウント済み' },
  zeroed: { en: 'Set to 0', ja: '0に変更' },
  uncounted: { en: 'Not counted', ja: '未カウント' },
  excluded: { en: 'Excluded', ja: '除外' },
  misplaced: { en: 'Misplaced', ja: '棚違い' },
  superseded: { en: 'Stock was set more recently', ja: 'その後に在庫修正あり' },
  moved_since_start: { en: 'Not counted; sold or received', ja: '未カウント（入出庫あり）' },
  left_scope: { en: 'Not counted; moved or archived', ja: '未カウント（棚移動・アーカイブ）' },
};

const VALUES_BY_COLUMN: Record<string, Wording> = {
  kind: KINDS,
  reason: REASONS,
  status: STATUSES,
  outcome: OUTCOMES,
  archived: { true: { en: 'Yes', ja: 'はい' }, false: { en: 'No', ja: 'いいえ' } },
};

export function translateHeader(column: string, language: DocumentLanguage): string {
  const header = HEADERS[column];
  if (!header) throw new Error(`HEADERS has no entry for column ${column}`);
  return header[language];
}

/** Returns the wording of an enumerated `value`, and any other `value` unchanged. */
export function translateCell(column: string, value: CsvCell, language: DocumentLanguage): CsvCell {
  return VALUES_BY_COLUMN[column]?.[String(value)]?.[language] ?? value;
}
