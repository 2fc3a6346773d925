import { ERROR_STATUS } from '@hushleaf/contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable } from '../database/isDatabaseUnavailable';
import { ApiError } from './ApiError';

const MAX_MESSAGE_LENGTH = 500;

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return new ApiError('payloadTooLarge', error.message);
  if (error.statusCode && error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError('invalidRequest', error.message.slice(0, MAX_MESSAGE_LENGTH));
  }
  // Clients of other services throw `ApiError`, so a remaining socket error is the database's.
  if (isDatabaseUnavailable(error)) {
    return new ApiError('databaseUnavailable', 'The database is unavailable');
  }
  return new ApiError('internalError', 'Internal server error');
}

/** Sends any error in the contract's `errorResponseSchema` format. */
export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message } = convertToApiError(error);
  const status = ERROR_STATUS[code];
  if (status >= 500) request.log[status === 500 ? 'error' : 'warn']({ err: error }, message);
  void reply.status(status).send({ error: { code, message } });
}
