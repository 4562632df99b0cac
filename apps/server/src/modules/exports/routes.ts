import { formatCsv, type CsvCell } from '@spineout/logic';
import { z } from 'zod';
import { defineRoute, downloadSchema } from '../../http/route';
import { documentOptionsSchema } from '../../pdf/schemas';
import { readStore } from '../stores/read-store';
import { EXPORT_NAMES, QUERY_BUILDERS } from './export-queries';
import { translateCell, translateHeader } from './export-wording';

export const exportRoutes = [
  defineRoute({
    operationId: 'exportCsv',
    method: 'get',
    path: '/exports/{name}',
    summary: "Download one kind of the store's records as CSV",
    access: 'admin',
    params: z.object({ name: z.enum(EXPORT_NAMES) }),
    query: documentOptionsSchema.pick({ language: true }),
    response: downloadSchema,
    downloadContentType: 'text/csv',
    async handle(context, { params: { name }, query: { language } }) {
      const query = QUERY_BUILDERS[name](await readStore(context));
      const { fields, rows } = await context.database.execute<Record<string, CsvCell>>(query);
      const csv = formatCsv([
        fields.map((field) => translateHeader(field.name, language)),
        ...rows.map((row) =>
          fields.map((field) => translateCell(field.name, row[field.name] ?? null, language)),
        ),
      ]);
      return { fileName: `${name}.csv`, content: Buffer.from(csv) };
    },
  }),
];
