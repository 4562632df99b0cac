export type OrderErrorCode = 'order_changed';
