export const sales = {
  title: '販売',
  open: '販売・返金',
  empty: '最初の商品をスキャン',
  emptyHint: '在庫を更新します。お会計はレジで行ってください。',
  resume: '再開',
  clear: 'クリア',
  cleared: '商品をクリアしました',
  total: '合計（税込）',
  reservedWarning: '取り置き中',
  reservedMessage:
    '「{{title}}」は取り置き中です。販売すると最新の取り置きが解除され、そのお客様の分が不足します。',
  stockWarning: '在庫は残り{{qty, number}}',
  noStockWarning: '在庫なし',
  itemCount_other: '{{count, number}}点',
  sale: {
    label: '販売',
    submit: '販売を記録 {{total}}',
    unrecorded_other: '未記録の販売：{{count, number}}点',
    done_other: '{{count, number}}点（{{total}}）を販売しました',
  },
  refund: {
    label: '返金',
    submit: '返金を記録 {{total}}',
    unrecorded_other: '未記録の返金：{{count, number}}点',
    done_other: '{{count, number}}点（{{total}}）を返金しました',
  },
};
