import { expect, it } from 'vitest';
import { createSessionLoader } from '../../src/http/session-loader';
import { hashSecret } from '../../src/secrets';
import { registerTestStore, startTestStore } from '../support';

it('returns its own session for each token hash of a batch', async () => {
  const { server, admin } = await startTestStore();
  const otherAdmin = await registerTestStore(server);
  const tokens = [otherAdmin.token, 'unknown', admin.token, otherAdmin.token];

  const sessions = await createSessionLoader(server.database).loadMany(tokens.map(hashSecret));

  expect(sessions.map((session) => session?.actor.id)).toEqual([
    otherAdmin.id,
    undefined,
    admin.id,
    otherAdmin.id,
  ]);
});
