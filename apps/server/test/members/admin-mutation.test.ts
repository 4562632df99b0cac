import { describe, expect, it } from 'vitest';
import { createInvite } from '../../src/modules/invites/invites';
import { issueSignInCode, updateMember } from '../../src/modules/members/members';
import { cancelDeletion, requestDeletion } from '../../src/modules/stores/deletion-request';
import { addMember, startTestStore } from '../support';

describe.each([{ active: false }, { role: 'staff' }])(
  'actor changed to %o after authentication',
  (changes) => {
    it.each([
      ['createInvite', (context) => createInvite(context, 'admin')],
      [
        'updateMember',
        (context) => updateMember(context, context.actor.id, { active: true, role: 'admin' }),
      ],
      ['issueSignInCode', (context) => issueSignInCode(context, context.actor.id)],
      ['requestDeletion', requestDeletion],
      ['cancelDeletion', cancelDeletion],
    ])('rejects %s', async (_name, runOperation) => {
      const { server, admin } = await startTestStore();
      const actor = await addMember(server, admin, 'admin');
      await admin.client.patch(`/members/${actor.id}`).send(changes).expect(200);

      const result = runOperation({
        database: server.database,
        actor,
        now: server.clock.getTimestamp(),
      });

      await expect(result).rejects.toMatchObject({ code: 'forbidden' });
    });
  },
);
