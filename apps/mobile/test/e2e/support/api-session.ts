import { randomUUID } from 'node:crypto';

export interface Mutation {
  table: string;
  op: 'insert' | 'update' | 'delete';
  payload: object;
}

export type ApiSession = ReturnType<typeof createApiSession>;

/** Sends a JSON request to the test run's server. Throws unless the status is 2xx. */
export async function sendApiRequest(method: string, path: string, body?: object, token?: string) {
  const response = await fetch(`${process.env.E2E_API_URL}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text === '' ? undefined : JSON.parse(text);
}

/** Calls the API as the member who owns `token`. */
export function createApiSession(token: string) {
  function sendRequest(method: string, path: string, body?: object) {
    return sendApiRequest(method, path, body, token);
  }

  /** Pushes `mutations` as one batch. Throws if the server rejects any of them. */
  async function pushItems(mutations: Mutation[]) {
    const createdAt = new Date().toISOString();
    const items = mutations.map((mutation) => ({ id: randomUUID(), createdAt, ...mutation }));
    const { results } = await sendRequest('POST', '/sync/push', { items });
    for (const [index, { status, errorCode }] of results.entries()) {
      if (status === 'rejected') throw new Error(`mutations[${index}] was rejected: ${errorCode}`);
    }
  }

  /** Returns the server's current rows of `table`. */
  async function pullRows(table: string) {
    let page = await sendRequest('GET', '/sync');
    const pages = [page];
    while (page.hasMore) {
      page = await sendRequest('GET', `/sync?since=${encodeURIComponent(page.cursor)}`);
      pages.push(page);
    }
    return pages.flatMap<Record<string, unknown>>(({ changes }) => changes[table] ?? []);
  }

  return { token, sendRequest, pushItems, pullRows };
}
