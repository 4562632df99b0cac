export const sales = {
  title: 'Sell',
  open: 'Sell or refund',
  empty: 'Scan the first item',
  emptyHint: 'This updates stock. Take payment at your till.',
  clear: 'Clear',
  cleared: 'Items cleared',
  total: 'Total with tax',
  reservedWarning: 'Held for a customer',
  reservedMessage:
    '“{{title}}” is held for a customer. If you sell it, the newest reservation is released and that customer will be short.',
  stockWarning: 'More than in stock',
  itemCount_one: '{{count, number}} item',
  itemCount_other: '{{count, number}} items',
  sale: {
    label: 'Sale',
    submit: 'Record sale · {{total}}',
    done_one: 'Sold {{count, number}} item for {{total}}',
    done_other: 'Sold {{count, number}} items for {{total}}',
  },
  refund: {
    label: 'Refund',
    submit: 'Record refund · {{total}}',
    done_one: 'Refunded {{count, number}} item for {{total}}',
    done_other: 'Refunded {{count, number}} items for {{total}}',
  },
};
