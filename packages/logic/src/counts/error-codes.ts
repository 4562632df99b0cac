export type CountErrorCode = 'count_changed';
