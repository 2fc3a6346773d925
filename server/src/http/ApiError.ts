import type { ApiErrorCode } from '@hushleaf/contract/errors';

/** An error whose `code` and `message` are sent to the client. `message` holds no request data. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
