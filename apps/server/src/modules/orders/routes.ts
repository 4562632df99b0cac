import { approvePurchaseOrder, idSchema } from '@spineout/logic';
import { z } from 'zod';
import { runMutation } from '../../database/store-transaction';
import { rowSchemas } from '../../http/component-schemas';
import { defineRoute, downloadSchema } from '../../http/route';
import { documentOptionsSchema } from '../../pdf/schemas';
import { renderPurchaseOrderPdf } from './purchase-order-pdf';

export const orderRoutes = [
  defineRoute({
    operationId: 'approvePurchaseOrder',
    method: 'post',
    path: '/purchase-orders/{id}/approve',
    summary: 'Approve a submitted purchase order',
    access: 'admin',
    params: z.object({ id: idSchema }),
    body: z
      .object({
        expectedTotal: z.int().optional().describe('The total that the administrator saw.'),
      })
      .meta({ id: 'ApprovalRequest' }),
    response: rowSchemas.purchase_orders,
    errorCodes: ['not_found'],
    conflictCodes: ['order_changed', 'invalid_transition'],
    handle: (actorContext, { params, body }) =>
      runMutation(actorContext, (context) =>
        approvePurchaseOrder(context, params.id, body.expectedTotal),
      ),
  }),

  defineRoute({
    operationId: 'downloadPurchaseOrderPdf',
    method: 'get',
    path: '/purchase-orders/{id}/pdf',
    summary: 'Render a purchase order for its supplier',
    access: 'member',
    params: z.object({ id: idSchema }),
    query: documentOptionsSchema,
    response: downloadSchema,
    downloadContentType: 'application/pdf',
    errorCodes: ['not_found'],
    handle: (context, { params, query }) => renderPurchaseOrderPdf(context, params.id, query),
  }),
];
