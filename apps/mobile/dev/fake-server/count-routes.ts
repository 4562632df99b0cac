import { applyCount, MutationError } from '@spineout/logic';
import { createErrorResponse, defineFakeRoute } from './fake-route';

export const countRoutes = [
  defineFakeRoute(
    'post',
    '/counts/{id}/apply',
    async ({ store, memberId, pathParameter, body }) => {
      try {
        return await store.runOperation(memberId, (context) =>
          applyCount(context, pathParameter, body),
        );
      } catch (error) {
        if (error instanceof MutationError) return createErrorResponse(409, error.code);
        throw error;
      }
    },
  ),
];
