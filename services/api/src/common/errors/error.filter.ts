import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException, Logger } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { ApiError } from './api-error.js';
import type { ErrorCode } from './error-codes.js';
import type { ErrorDto } from './error.dto.js';
import { describeOutage, isOutage } from './outage.js';

const CODES_BY_STATUS: Record<number, ErrorCode> = { 404: 'not_found', 413: 'payload_too_large' };

/** Returns the status that Nest or Fastify attached to `error`, or 500. */
function getHttpStatus(error: Error): number {
  if (error instanceof HttpException) return error.getStatus();
  return 'statusCode' in error && typeof error.statusCode === 'number' ? error.statusCode : 500;
}

function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  const status = getHttpStatus(error);
  if (status < 500) return new ApiError(CODES_BY_STATUS[status] ?? 'invalid_request', error.message);
  if (isOutage(error)) return new ApiError('service_unavailable', 'The database or the file storage does not answer');
  return new ApiError('internal_error', 'The server could not complete the request');
}

const logger = new Logger('ErrorFilter');

export function sendError(error: Error, reply: FastifyReply): void {
  const { statusCode, code, message, details } = toApiError(error);
  if (code === 'service_unavailable') logger.warn(describeOutage(error));
  if (code === 'internal_error') logger.error(error);

  if (reply.raw.headersSent) {
    reply.raw.destroy();
    return;
  }
  if (details.retryAfterSeconds !== undefined) reply.header('Retry-After', details.retryAfterSeconds);
  const body: ErrorDto = { statusCode, code, message, ...details };
  reply.status(statusCode).type('application/json').send(body);
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(exception: unknown, host: ArgumentsHost): void {
    const error = exception instanceof Error ? exception : new Error(String(exception));
    sendError(error, host.switchToHttp().getResponse<FastifyReply>());
  }
}
