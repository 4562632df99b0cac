import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { definePublicRoute } from '../../http/route';

export const healthRoutes = [
  definePublicRoute({
    operationId: 'getHealth',
    method: 'get',
    path: '/health',
    summary: 'Check that the server and its database answer',
    response: z.object({ status: z.literal('ok') }).meta({ id: 'Health' }),
    async handle({ database }) {
      await database.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  }),
];
