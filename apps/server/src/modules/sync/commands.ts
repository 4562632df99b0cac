import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { parseOptions, type Command } from '../../cli/command';
import { stores } from '../../database/schema';

export const syncCommands: Command[] = [
  {
    name: 'sync reset',
    description:
      'Expires the cursors of all stores. Run it after restoring the database.\nPhones download their store again and keep their unsent changes.',
    async run({ database, output }, args) {
      parseOptions(args, z.object({}));
      const { rowCount } = await database.update(stores).set({ syncEpoch: sql`gen_random_uuid()` });
      output.log(`Stores reset: ${rowCount}`);
    },
  },
];
