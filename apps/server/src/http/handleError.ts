import { STATUS_CODES } from 'node:http';
import type { ErrorResponse } from '@tactwell/core/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from './HttpError.ts';

/** Sends the error response. The details of an unexpected error go only to the log. */
export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const statusCode = error.statusCode ?? 500;
  if (statusCode >= 500) request.log.error(error);

  const isExpected = statusCode < 500 || error instanceof HttpError;
  const response: ErrorResponse = {
    statusCode,
    error: STATUS_CODES[statusCode] ?? 'Error',
    message: isExpected ? error.message : 'The server failed to handle the request',
  };
  return reply.code(statusCode).send(response);
}
