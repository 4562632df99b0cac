export { createErrorResponse, defineFakeRoute } from './fake-route';
export { createFakeServer, type FakeServer } from './fake-server';
export { MEMBER_IDS } from './fake-store';
export { FORCED_FAILURES, type ForcedFailure } from './forced-failures';
