import { and, eq, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { pushResults } from '../../database/schema';
import type { PushResult } from './schemas';

const MAX_ERROR_MESSAGE_LENGTH = 500;

export function buildRejection(id: string, errorCode: string, message: string): PushResult {
  // A message can quote a payload's key, and PostgreSQL cannot store NUL or an unpaired surrogate.
  const errorMessage = message
    .slice(0, MAX_ERROR_MESSAGE_LENGTH)
    .replaceAll(/[\p{Control}\p{Surrogate}]/gu, '\ufffd');
  return { id, status: 'rejected', errorCode, errorMessage };
}

export async function readPushResults(
  transaction: QueryExecutor,
  storeId: string,
  itemIds: string[],
): Promise<PushResult[]> {
  const rows = await transaction
    .select()
    .from(pushResults)
    .where(and(eq(pushResults.storeId, storeId), sql`id = any(${sql.param(itemIds)})`));
  return rows.map(({ id, status, errorCode, errorMessage }) => ({
    id,
    status,
    errorCode: errorCode ?? undefined,
    errorMessage: errorMessage ?? undefined,
  }));
}

export async function insertPushResults(
  transaction: QueryExecutor,
  storeId: string,
  results: PushResult[],
): Promise<void> {
  await transaction.execute(sql`
    insert into ${pushResults} (store_id, id, status, error_code, error_message)
    select ${storeId}::uuid, source.*
    from json_to_recordset(${JSON.stringify(results)})
      as source(id uuid, status text, "errorCode" text, "errorMessage" text)`);
}
