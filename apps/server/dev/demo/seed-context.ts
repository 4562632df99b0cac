import { applyOutboxItems, type Member, type Mutation } from '@spineout/logic';
import { randomUUID } from 'node:crypto';
import type { Config } from '../../src/config';
import type { QueryExecutor } from '../../src/database/connection';
import { runMutation } from '../../src/database/store-transaction';

export const DEMO_TAX_RATE = '0.0625';
export const STORE_AGE_DAYS = 430;

export interface SeedContext {
  database: QueryExecutor;
  config: Config;
  now: string;
}

export interface DemoStore extends SeedContext {
  admin: Member;
  staff: Member;
}

/** Applies `mutations` as if `actor` had made them at `createdAt`. Throws if one is rejected. */
export async function applyMutations(
  { database, now }: SeedContext,
  { actor, createdAt }: { actor: Member; createdAt: string },
  mutations: Mutation[],
): Promise<void> {
  const items = mutations.map((mutation) => ({ ...mutation, id: randomUUID(), createdAt }));
  await runMutation({ database, actor, now }, async (context) => {
    for (const result of await applyOutboxItems(context, items)) {
      if (result.status === 'rejected') throw result.error;
    }
  });
}
