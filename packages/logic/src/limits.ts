export const MAX_TEXT_LENGTH = 500;
export const MAX_NOTE_LENGTH = 5_000;
export const MAX_LINE_QTY = 9_999;
export const MAX_STOCK_QTY = 999_999;
/** In minor units. */
export const MAX_PRICE = 99_999_999;
/** Keeps a single outbox item below `MAX_PUSH_BYTE_COUNT`. */
export const MAX_PAYLOAD_LINE_COUNT = 5_000;
export const MAX_PUSH_ITEM_COUNT = 1_000;
export const MAX_PUSH_BYTE_COUNT = 2 * 1024 * 1024;
export const MAX_PULL_ROW_COUNT = 10_000;
export const MAX_IMPORT_BYTE_COUNT = 20 * 1024 * 1024;
export const MAX_IMPORT_UNPACKED_BYTE_COUNT = 200 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 100_000;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
