export const orderTableSchemas = {};

export const ORDER_PRODUCT_REFERENCE_TABLES = [] as const;
