export const ORDER_TABLES: string[] = [];
