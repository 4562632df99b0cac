import type { DocumentLanguage } from './schemas';

const en = {
  purchaseOrder: 'Purchase order',
  returnNote: 'Return note',
  draftSuffix: ' (draft)',
  cancelledSuffix: ' (cancelled)',
  sender: 'FROM',
  recipient: 'TO',
  recipientSuffix: '',
  accountNumber: 'ACCOUNT NUMBER',
  authorizationNumber: 'AUTHORIZATION NUMBER',
  date: 'DATE',
  note: 'NOTE',
  code: 'ISBN / CODE',
  title: 'TITLE',
  invoice: 'INVOICE',
  qty: 'QTY',
  unitCost: 'UNIT COST',
  amount: 'AMOUNT',
  subtotal: 'Subtotal',
  tax: 'Tax',
  total: 'Total',
  credit: 'Credit before tax',
};
export type DocumentTexts = typeof en;

const ja: DocumentTexts = {
  purchaseOrder: '発注書',
  returnNote: '返品伝票',
  draftSuffix: '（下書き）',
  cancelledSuffix: '（キャンセル）',
  sender: '発行元',
  recipient: '宛先',
  recipientSuffix: ' 御中',
  accountNumber: '番線・書店コード',
  authorizationNumber: '返品了解番号',
  date: '日付',
  note: '備考',
  code: 'ISBN・コード',
  title: '書名',
  invoice: '伝票番号',
  qty: '数量',
  unitCost: '単価',
  amount: '金額',
  subtotal: '小計',
  tax: '消費税',
  total: '合計',
  credit: '返品額（税抜）',
};

export const DOCUMENT_TEXTS: Record<DocumentLanguage, DocumentTexts> = { en, ja };
