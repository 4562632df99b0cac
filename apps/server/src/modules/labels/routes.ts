import { defineRoute, downloadSchema } from '../../http/route';
import { renderLabelsPdf } from './labels-pdf';
import { labelRequestSchema } from './schemas';

export const labelRoutes = [
  defineRoute({
    operationId: 'renderLabelsPdf',
    method: 'post',
    path: '/labels/pdf',
    summary: 'Render barcode labels for a label sheet',
    access: 'member',
    body: labelRequestSchema,
    response: downloadSchema,
    downloadContentType: 'application/pdf',
    errorCodes: ['not_found'],
    handle: (context, { body }) => renderLabelsPdf(context, body),
  }),
];
