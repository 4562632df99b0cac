import { MAX_PUSH_BYTE_COUNT, MAX_PUSH_ITEM_COUNT } from '@spineout/logic';
import { ApiError } from '../../http/api-error';
import { createJsonBodyFormat } from '../../http/body-format';
import { defineRoute } from '../../http/route';
import { pullChanges } from './pull';
import { pushItems } from './push';
import {
  documentedPushRequestSchema,
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from './schemas';

export const syncRoutes = [
  defineRoute({
    operationId: 'pullChanges',
    method: 'get',
    path: '/sync',
    summary: 'Get one page of the rows that changed since a cursor',
    access: 'member',
    query: pullQuerySchema,
    response: pullResponseSchema,
    errorCodes: ['cursor_expired'],
    handle: (context, { query }) => pullChanges(context, query),
  }),

  defineRoute({
    operationId: 'pushItems',
    method: 'post',
    path: '/sync/push',
    summary: 'Apply outbox items in order, each at most once',
    access: 'member',
    isAllowedWhileInactive: true,
    body: pushRequestSchema,
    documentedBody: documentedPushRequestSchema,
    bodyFormat: createJsonBodyFormat(MAX_PUSH_BYTE_COUNT),
    response: pushResponseSchema,
    errorCodes: ['forbidden', 'subscription_inactive'],
    async handle(context, { body: { items } }) {
      if (items.length > MAX_PUSH_ITEM_COUNT) {
        throw new ApiError(
          'payload_too_large',
          `items must have at most ${MAX_PUSH_ITEM_COUNT} entries, received ${items.length}`,
        );
      }
      return { results: await pushItems(context, items) };
    },
  }),
];
