import { formatCsv, type CsvCell } from '@spineout/logic';
import { z } from 'zod';
import { defineRoute, downloadSchema } from '../../http/route';
import { readStore } from '../imports/run-import';
import { EXPORT_NAMES, QUERY_BUILDERS } from './export-queries';

export const exportRoutes = [
  defineRoute({
    operationId: 'exportCsv',
    method: 'get',
    path: '/exports/{name}',
    summary: "Download one kind of the store's records as CSV",
    access: 'admin',
    params: z.object({ name: z.enum(EXPORT_NAMES) }),
    response: downloadSchema,
    downloadContentType: 'text/csv',
    async handle(context, { params: { name } }) {
      const query = QUERY_BUILDERS[name](await readStore(context));
      const { fields, rows } = await context.database.execute<Record<string, CsvCell>>(query);
      const csv = formatCsv([
        fields.map((field) => field.name),
        ...rows.map((row) => Object.values(row)),
      ]);
      return { fileName: `${name}.csv`, content: Buffer.from(csv) };
    },
  }),
];
