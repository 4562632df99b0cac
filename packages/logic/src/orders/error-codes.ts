export type OrderErrorCode =
  | 'invalid_transition'
  | 'order_changed'
  | 'order_locked'
  | 'order_closed'
  | 'over_receipt'
  | 'receipt_conflict'
  | 'already_collected'
  | 'supplier_in_use';
