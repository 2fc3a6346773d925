import { AppError } from '@/domain/appError';
import { BillingError } from '@/platform/billing';

/** Rethrows a `BillingError` as the `AppError` that has its message. */
export function rethrowBillingError(cause: unknown): never {
  if (!(cause instanceof BillingError)) throw cause;
  throw new AppError(cause.code === 'failed' ? 'storeFailed' : cause.code, {}, { cause });
}
