import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException, Logger } from '@nestjs/common';
import type { Response } from 'express';
import { ApiError } from './api-error.js';
import type { ErrorCode } from './error-codes.js';
import type { ErrorDto } from './error.dto.js';
import { describeOutage, isOutage } from './outage.js';

const CODES_BY_STATUS: Record<number, ErrorCode> = { 404: 'not_found', 413: 'payload_too_large' };

/** Returns the status that Nest, Express or the body parser attached to `error`, or 500. */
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

@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorFilter.name);

  catch(exception: unknown, host: ArgumentsHost): void {
    const error = exception instanceof Error ? exception : new Error(String(exception));
    const { statusCode, code, message, details } = toApiError(error);
    if (code === 'service_unavailable') this.logger.warn(describeOutage(error));
    if (code === 'internal_error') this.logger.error(error);

    const response = host.switchToHttp().getResponse<Response>();
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (details.retryAfterSeconds !== undefined) response.setHeader('Retry-After', details.retryAfterSeconds);
    const body: ErrorDto = { statusCode, code, message, ...details };
    response.status(statusCode).type('json').json(body);
  }
}
