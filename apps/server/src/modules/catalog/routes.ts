import { productCodeSchema } from '@spineout/logic';
import { z } from 'zod';
import { ApiError } from '../../http/api-error';
import { defineRoute } from '../../http/route';

const catalogBookSchema = z
  .object({
    isbn: z.string(),
    title: z.string(),
    author: z.string().nullable(),
    publisher: z.string().nullable(),
    category: z.string().nullable(),
  })
  .meta({ id: 'CatalogBook' });

export const catalogRoutes = [
  defineRoute({
    operationId: 'lookUpIsbn',
    method: 'get',
    path: '/lookup/isbn/{isbn}',
    summary: 'Get the catalog record for an ISBN-10 or ISBN-13',
    access: 'member',
    params: z.object({ isbn: productCodeSchema }),
    response: catalogBookSchema,
    errorCodes: ['not_found'],
    async handle({ bookLookup }, { params }) {
      const [book] = await bookLookup.findBooks([params.isbn]);
      if (!book) throw new ApiError('not_found', `catalog has no record with isbn ${params.isbn}`);
      return book;
    },
  }),
];
