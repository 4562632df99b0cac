import { UnitOfWork, type MutationContext } from '@spineout/logic';
import { randomUUID } from 'node:crypto';
import { createRowReader } from '../../database/row-reader';
import type { ActorContext, StoreTransaction } from '../../database/store-transaction';
import { ApiError } from '../../http/api-error';
import { runAdminMutation } from '../members/admin-mutation';
import type { FileReport, MissingInputCode } from './schemas';

export type ImportContext = MutationContext & StoreTransaction;

export interface ImportRequest<Options> {
  file: Buffer;
  options: Options;
  isDryRun: boolean;
}

const MISSING_INPUT_MESSAGES: Record<MissingInputCode, string> = {
  columns_required: 'no header names a column that identifies products; set options.mapping',
  quantity_column_required:
    'no header names a quantity; set options.mapping.soldQty, to [] if each row is one copy',
  sale_date_required: 'file has no dates; set options.saleDate',
  date_order_required: 'the order of day and month is ambiguous; set options.dateOrder',
};

/** Runs `operation` in one store transaction. A dry run takes no lock and drops buffered writes. */
export async function runImport<Report extends FileReport>(
  actorContext: ActorContext,
  { isDryRun, missingInput }: { isDryRun: boolean; missingInput: MissingInputCode | null },
  operation: (context: ImportContext) => Promise<Report>,
): Promise<Report> {
  if (missingInput !== null && !isDryRun) {
    throw new ApiError(missingInput, MISSING_INPUT_MESSAGES[missingInput]);
  }
  const report = isDryRun
    ? await operation(createReadContext(actorContext))
    : await runAdminMutation(actorContext, operation);
  report.rowErrors.sort((first, second) => first.rowNumber - second.rowNumber);
  return report;
}

function createReadContext({ database, actor, now }: ActorContext): ImportContext {
  const unitOfWork = new UnitOfWork(createRowReader(database, actor.storeId));
  return { transaction: database, unitOfWork, actor, now, createdAt: now, itemId: randomUUID() };
}
