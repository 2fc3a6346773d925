import type { Socket } from 'node:net';
import { ERROR_STATUS } from '@hushleaf/contract/errors';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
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

/** Answers a request that Node's HTTP parser rejects, such as one with a URL over 16 KiB. */
export function handleClientError(error: ConnectionError, socket: Socket): void {
  const code = 'invalidRequest';
  const message = `The request is malformed, too large or incomplete (${error.code})`;
  const body = JSON.stringify({ error: { code, message } });
  const headerLines = [
    `HTTP/1.1 ${ERROR_STATUS[code]} Bad Request`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
  ];
  if (socket.writable) socket.write([...headerLines, '', body].join('\r\n'));
  socket.destroy();
}
