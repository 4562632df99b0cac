export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_code: 400,
  file_empty: 400,
  file_unsupported: 400,
  file_truncated: 400,
  columns_required: 400,
  quantity_column_required: 400,
  sale_date_required: 400,
  date_order_required: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  invalid_password: 403,
  forbidden: 403,
  subscription_inactive: 403,
  not_found: 404,
  email_taken: 409,
  last_admin: 409,
  cursor_expired: 410,
  store_deleted: 410,
  payload_too_large: 413,
  file_too_large: 413,
  too_many_rows: 413,
  rate_limited: 429,
  internal_error: 500,
};

export type ApiErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** An error response. `code` is for clients and determines the status; `message` is for developers. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}
