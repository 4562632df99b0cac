import type { Member } from '../entities/member';
import type { UnitOfWork } from '../unit-of-work/unit-of-work';

/** The member on whose behalf a handler runs. */
export type Actor = Pick<Member, 'id' | 'storeId' | 'role'>;

export interface BatchContext {
  unitOfWork: UnitOfWork;
  actor: Actor;
  /** The current time of the side that runs the handlers. */
  now: string;
}

export interface MutationContext extends BatchContext {
  /** The id of the outbox item, or a new id for a server-only operation. */
  itemId: string;
  /** The time at which the member made the change, clamped to `now`. */
  createdAt: string;
}

export function clampToNow(context: BatchContext, timestamp: string): string {
  return timestamp < context.now ? timestamp : context.now;
}

/** Returns a payload's optional `occurredAt`, which defaults to the item's `createdAt`. */
export function resolveOccurredAt(context: MutationContext, occurredAt?: string): string {
  return clampToNow(context, occurredAt ?? context.createdAt);
}
