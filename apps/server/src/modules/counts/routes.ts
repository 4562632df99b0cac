import { applyCount, applyOptionsSchema, idSchema, varianceTotalsSchema } from '@spineout/logic';
import { z } from 'zod';
import { runMutation } from '../../database/store-transaction';
import { rowSchemas } from '../../http/component-schemas';
import { defineRoute } from '../../http/route';

export const countRoutes = [
  defineRoute({
    operationId: 'applyCount',
    method: 'post',
    path: '/counts/{id}/apply',
    summary: "Write a count's quantities to stock; a repeated request returns the same summary",
    access: 'admin',
    params: z.object({ id: idSchema }),
    body: applyOptionsSchema.meta({ id: 'ApplyCountRequest' }),
    response: varianceTotalsSchema
      .extend({ count: rowSchemas.counts })
      .meta({ id: 'CountSummary' }),
    errorCodes: ['not_found'],
    conflictCodes: ['snapshot_baseline_required', 'count_changed', 'count_finished'],
    handle: (context, { params, body }) =>
      runMutation(context, (mutationContext) => applyCount(mutationContext, params.id, body)),
  }),
];
