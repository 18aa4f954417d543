import { type ArgumentsHost, Catch, type ExceptionFilter } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../common/errors/api-error.js';
import { HTML_CONTENT_TYPE } from '../common/html/html-response.js';
import { renderRequestPage } from './deletion-messages.js';

function getMessage({ code, details }: ApiError): string {
  if (code === 'rate_limited') return 'Too many requests. Try again in an hour.';
  return details.fieldErrors?.email ?? 'That link has expired or was already used. Request a new one.';
}

/** Answers a refused request of the deletion pages with the form and the cause, instead of JSON. */
@Catch(ApiError)
export class DeletionErrorFilter implements ExceptionFilter {
  catch(error: ApiError, host: ArgumentsHost): void {
    const http = host.switchToHttp();
    const typedEmail = http.getRequest<FastifyRequest<{ Body?: { email?: unknown } }>>().body?.email;
    const page = renderRequestPage(typeof typedEmail === 'string' ? typedEmail : '', getMessage(error));
    http.getResponse<FastifyReply>().status(error.statusCode).type(HTML_CONTENT_TYPE).send(page);
  }
}
