import type { TestMember, TestServer } from '../support';

/** The store whose ids a case uses. */
export interface TargetStore {
  server: TestServer;
  admin: TestMember;
  staff: TestMember;
}

/** `otherStore` is the administrator of a second store, who sends the target store's ids. */
type Caller = 'admin' | 'staff' | 'otherStore';

export interface OperationCase {
  operationId: string;
  /** Creates fixtures and returns a valid request. `path` defaults to the operation's path. */
  prepareRequest?(store: TargetStore): Promise<PreparedRequest> | PreparedRequest;
  /** The `getOutcome` per caller. `inactive` is the administrator without a subscription. */
  expected: Record<Caller | 'anonymous' | 'inactive', string>;
}

interface PreparedRequest {
  path?: string;
  body?: object;
  /** The content of a multipart request's `file` part. */
  file?: string;
}

export interface HandlerCase {
  table: string;
  op: string;
  /** Distinguishes several cases of one handler. */
  variant?: string;
  /** Creates fixtures and returns a valid payload. */
  preparePayload(store: TargetStore): Promise<object> | object;
  /** The result's `errorCode`, or else its `status`, per caller. */
  expected: Record<Caller, string>;
}

export function buildPublicOutcomes(status: string) {
  return { anonymous: status, admin: status, staff: status, otherStore: status, inactive: status };
}

export function buildMemberOutcomes(status: string) {
  return { ...buildPublicOutcomes(status), anonymous: '401 unauthenticated' };
}

export function buildAdminOutcomes(status: string) {
  return { ...buildMemberOutcomes(status), staff: '403 forbidden' };
}

/** By default both roles may send the payload, and another store cannot find the fixture. */
export function defineCase(table, op, createFixture, buildPayload, outcomes = {}): HandlerCase {
  return {
    table,
    op,
    preparePayload: async ({ admin }) => buildPayload(await createFixture(admin)),
    expected: { admin: 'applied', staff: 'applied', otherStore: 'not_found', ...outcomes },
  };
}
