import { applyCount } from '@spineout/logic';
import { defineFakeRoute } from './fake-route';

export const countRoutes = [
  defineFakeRoute('post', '/counts/{id}/apply', ({ store, memberId, pathParameter, body }) =>
    store.runOperation(memberId, (context) => applyCount(context, pathParameter, body)),
  ),
];
