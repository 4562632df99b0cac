import type { CountErrorCode } from '../counts/error-codes';
import type { OrderErrorCode } from '../orders/error-codes';
import type { ReturnErrorCode } from '../returns/error-codes';

export type MutationErrorCode =
  | 'invalid_item'
  | 'forbidden'
  | 'subscription_inactive'
  | 'not_found'
  | 'duplicate_id'
  | 'duplicate_code'
  | 'product_in_use'
  | 'currency_decimals_differ'
  | CountErrorCode
  | OrderErrorCode
  | ReturnErrorCode;

/** A business rule refused a mutation. `code` is for clients; `message` is for developers. */
export class MutationError extends Error {
  override readonly name = 'MutationError';

  constructor(
    readonly code: MutationErrorCode,
    message: string,
  ) {
    super(message);
  }
}
