import { emailSchema } from '@spineout/logic';
import { z } from 'zod';
import { parseOptions, type Command } from '../../cli/command';
import { findActiveAccount } from './accounts';
import { createSignInCode } from './sign-in-codes';

export const authCommands: Command[] = [
  {
    name: 'sign-in-code create',
    usage: '--email <email>',
    description: 'Prints a single-use code with which that member sets a new password.',
    async run({ database, now, output }, args) {
      const { email } = parseOptions(args, z.object({ email: emailSchema }));
      const account = await findActiveAccount(database, email);
      if (!account) throw new Error(`no active member has email ${email}`);

      const code = await createSignInCode(database, {
        member: account.member,
        createdBy: null,
        now,
      });
      output.log(`Sign-in code: ${code.signInCode} (expires ${code.expiresAt})`);
    },
  },
];
