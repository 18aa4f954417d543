import type { LoggerService } from '@nestjs/common';
import type { RequestHandler } from 'express';
import { type Logger, pino } from 'pino';

/** Writes JSON lines. Errors contribute only their stack: other properties can hold query parameters. */
export class JsonLogger implements LoggerService {
  private readonly output: Logger;

  constructor(level: string) {
    this.output = pino({ level });
  }

  log(message: unknown, context?: string): void {
    this.output.debug({ context }, String(message));
  }

  warn(message: unknown, context?: string): void {
    this.output.warn({ context }, String(message));
  }

  error(message: unknown): void {
    this.output.error({ stack: message instanceof Error ? message.stack : undefined }, String(message));
  }

  info(message: string): void {
    this.output.info(message);
  }

  /** Logs the route pattern of each request, never its URL, headers or body, which hold tokens and personal data. */
  createRequestMiddleware(): RequestHandler {
    return (request, response, next) => {
      const startTime = performance.now();
      response.once('finish', () => {
        const route: { path: string } | undefined = request.route;
        const durationMs = Math.round(performance.now() - startTime);
        this.output.info({ method: request.method, route: route?.path, status: response.statusCode, durationMs }, 'request');
      });
      next();
    };
  }
}
