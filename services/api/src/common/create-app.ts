import type { DynamicModule } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ErrorFilter, sendError } from './errors/error.filter.js';
import type { JsonLogger } from './logging.js';
import { createValidationPipe } from './validation/validation-pipe.js';

const MAX_BODY_BYTES = 100 * 1024;
// Fastify's default is no limit. An upload gets 120 seconds.
const REQUEST_TIMEOUT_MS = 300_000;
// A longer path parameter would be a 404 instead of an error that names it. Node limits all headers to this size.
const MAX_PARAMETER_LENGTH = 16 * 1024;

/** Creates an HTTP application with the limits, logging, validation and error format of every Firstrung server. */
export async function createApp(
  rootModule: DynamicModule,
  logger: JsonLogger,
  trustedProxyCount: number = 0,
): Promise<NestFastifyApplication> {
  const adapter = new FastifyAdapter({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: MAX_PARAMETER_LENGTH, ignoreTrailingSlash: true },
    trustProxy: (_address, hopIndex) => hopIndex < trustedProxyCount,
    frameworkErrors: (error: Error, _request: FastifyRequest, reply: FastifyReply) =>
      sendError(error, reply.header('X-Content-Type-Options', 'nosniff')),
    skipMiddie: true,
  });
  const app = await NestFactory.create<NestFastifyApplication>(rootModule, adapter, { logger, abortOnError: false });
  // Many clients send this content type with every request, also with one that has no body.
  const parseJson = adapter.getInstance().getDefaultJsonParser('error', 'error');
  app.useBodyParser('application/json', {}, (request, body, done) =>
    body.length === 0 ? done(null, undefined) : parseJson(request as FastifyRequest, body.toString(), done),
  );
  logger.logRequests(app);
  app.useGlobalPipes(createValidationPipe());
  app.useGlobalFilters(new ErrorFilter());
  return app;
}
