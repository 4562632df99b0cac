export const COUNT_TABLES: string[] = [];
