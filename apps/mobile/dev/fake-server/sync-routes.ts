import { getEffectiveSubscriptionStatus } from '@spineout/logic';
import type { components } from '@/api/generated';
import { createErrorResponse, defineFakeRoute } from './fake-route';

export const syncRoutes = [
  defineFakeRoute('get', '/sync', ({ store, query }) => {
    const page = store.readPage(query.get('since'), Number(query.get('limit')));
    return page ?? createErrorResponse(410, 'cursor_expired');
  }),

  defineFakeRoute('post', '/sync/push', async ({ store, memberId, body }) => {
    const status = getEffectiveSubscriptionStatus(store.getStoreRow(), new Date().toISOString());
    if (status === 'inactive') return createErrorResponse(403, 'subscription_inactive');

    const results: components['schemas']['PushResult'][] = [];
    for (const item of body.items) {
      const result = await store.applyItem(memberId, item);
      const errorCode = result.status === 'rejected' ? result.error.code : undefined;
      results.push({ id: item.id, status: result.status, errorCode });
    }
    return { results };
  }),
];
