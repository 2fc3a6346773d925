import type { errorMessages } from '@/i18n/en';

export type AppErrorCode = keyof typeof errorMessages;

/** An expected failure. The reader sees the message of `code`, interpolated with `details`. */
export class AppError extends Error {
  constructor(
    readonly code: AppErrorCode,
    readonly details: Record<string, string | number> = {},
    options?: ErrorOptions,
  ) {
    super(`${code} ${JSON.stringify(details)}`, options);
    this.name = 'AppError';
  }
}

export function hasErrorCode(error: unknown, ...codes: AppErrorCode[]): error is AppError {
  return error instanceof AppError && codes.includes(error.code);
}
