import type { z } from 'zod';
import type { UnitOfWork } from '../unit-of-work/unit-of-work';
import type { MutationContext } from './mutation-context';

export type MutationOp = 'insert' | 'update' | 'delete';

/** `conflict` means that the item was processed and an `edit_conflicts` row was logged. */
export type HandlerOutcome = 'applied' | 'conflict';

export interface MutationHandler<
  Table extends string = string,
  Op extends MutationOp = MutationOp,
  PayloadSchema extends z.ZodType = z.ZodType,
> {
  table: Table;
  op: Op;
  payloadSchema: PayloadSchema;
  /** Reads in bulk the rows that `apply` needs for `payloads`. It affects only speed. */
  preload?(unitOfWork: UnitOfWork, payloads: z.output<PayloadSchema>[]): Promise<void>;
  /** Checks the role and the rules, then buffers writes. Throws `MutationError` to reject. */
  apply(context: MutationContext, payload: z.output<PayloadSchema>): Promise<HandlerOutcome | void>;
}

/** Infers the literal `table` and `op` and the payload type of `handler`. */
export function defineHandler<
  Table extends string,
  Op extends MutationOp,
  PayloadSchema extends z.ZodType,
>(handler: MutationHandler<Table, Op, PayloadSchema>): MutationHandler<Table, Op, PayloadSchema> {
  return handler;
}
