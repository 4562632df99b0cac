import { TABLE_NAMES, tableSchemas } from '@spineout/logic';

/** `tableSchemas` as named OpenAPI components: `stock_movements` becomes `StockMovementsRow`. */
export const rowSchemas = Object.fromEntries(
  TABLE_NAMES.map((table) => [
    table,
    tableSchemas[table].meta({ id: formatComponentName(`${table}_row`) }),
  ]),
) as typeof tableSchemas;

export function formatComponentName(snakeCaseName: string): string {
  return snakeCaseName.replaceAll(/(?:^|_)(\w)/g, (_match, letter: string) => letter.toUpperCase());
}
