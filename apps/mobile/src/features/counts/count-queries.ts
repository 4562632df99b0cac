import type { Count } from '@spineout/logic';
import type { SqlExecutor } from '@/database/local-database';
import { selectRows } from '@/database/row-reader';
import { selectOne } from '@/database/sql';

export interface CountProgress {
  lineCount: number;
  countedLineCount: number;
}

export function listUnfinishedCounts(executor: SqlExecutor): Promise<Count[]> {
  return selectRows(
    executor,
    'counts',
    "WHERE status IN ('open', 'review') ORDER BY createdAt DESC",
  );
}

export function listFinishedCounts(executor: SqlExecutor): Promise<Count[]> {
  return selectRows(
    executor,
    'counts',
    "WHERE status IN ('applied', 'discarded') ORDER BY updatedAt DESC",
  );
}

/** Reads only the index count_lines_count, because it runs after every scan. */
export function readCountProgress(executor: SqlExecutor, countId: string): Promise<CountProgress> {
  return selectOne(
    executor,
    `SELECT count(*) AS lineCount, count(lastScannedAt) AS countedLineCount
     FROM count_lines WHERE countId = ?`,
    [countId],
  );
}
