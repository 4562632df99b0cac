import type { z } from 'zod';
import { countHandlers } from '../counts';
import { orderHandlers } from '../orders';
import { productHandlers } from '../products';
import { returnHandlers } from '../returns';
import { stockHandlers } from '../stock';
import { storeHandlers } from '../stores';
import type { MutationHandler } from './define-handler';

export const mutationHandlers = [
  ...storeHandlers,
  ...productHandlers,
  ...stockHandlers,
  ...countHandlers,
  ...orderHandlers,
  ...returnHandlers,
];

type HandlerInput<Handler> = Handler extends MutationHandler
  ? { table: Handler['table']; op: Handler['op']; payload: z.input<Handler['payloadSchema']> }
  : never;

/** The change that one outbox item describes: one union member per handler. */
export type Mutation = HandlerInput<(typeof mutationHandlers)[number]>;

export type OutboxItem = Mutation & { id: string; createdAt: string };

export function findHandler(table: string, op: string): MutationHandler | undefined {
  return mutationHandlers.find((handler) => handler.table === table && handler.op === op);
}
