import type { QueryExecutor } from '../../database/connection';
import { restrictToIds, runPreparedQuery, runQuery } from '../../database/query';
import type { pushResults } from '../../database/schema';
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
  const rows = await runQuery<Omit<typeof pushResults.$inferSelect, 'storeId'>>(
    transaction,
    restrictToIds(
      `select id, status, error_code as "errorCode", error_message as "errorMessage"
       from push_results where store_id = $1`,
    ),
    [storeId, [...new Set(itemIds)]],
  );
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
  await runPreparedQuery(
    transaction,
    `insert into push_results (store_id, id, status, error_code, error_message)
     select $1, source.*
     from json_to_recordset($2) as source(id uuid, status text, "errorCode" text, "errorMessage" text)`,
    [storeId, JSON.stringify(results)],
  );
}
