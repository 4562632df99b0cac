export const countTableSchemas = {};

export const COUNT_PRODUCT_REFERENCE_TABLES = [] as const;
