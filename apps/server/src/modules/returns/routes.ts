import { idSchema } from '@spineout/logic';
import { z } from 'zod';
import { defineRoute, downloadSchema } from '../../http/route';
import { documentOptionsSchema } from '../../pdf/schemas';
import { renderReturnNotePdf } from './return-note-pdf';

export const returnRoutes = [
  defineRoute({
    operationId: 'downloadReturnNotePdf',
    method: 'get',
    path: '/supplier-returns/{id}/pdf',
    summary: 'Render the note that accompanies a supplier return',
    access: 'member',
    params: z.object({ id: idSchema }),
    query: documentOptionsSchema,
    response: downloadSchema,
    downloadContentType: 'application/pdf',
    errorCodes: ['not_found'],
    handle: (context, { params, query }) => renderReturnNotePdf(context, params.id, query),
  }),
];
