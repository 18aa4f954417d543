import type { LoggerService } from '@nestjs/common';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { type Logger, pino } from 'pino';
import { observeRequests } from './request-observer.js';
import { StartupError } from './startup-error.js';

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
    // Nest logs the error of a provider before it rethrows it, and the entry point prints this kind itself.
    if (message instanceof StartupError) return;
    this.output.error({ stack: message instanceof Error ? message.stack : undefined }, String(message));
  }

  info(message: string): void {
    this.output.info(message);
  }

  logRequests(app: NestFastifyApplication): void {
    observeRequests(app, (summary) =>
      this.output.info({ ...summary, durationMs: Math.round(summary.durationMs) }, 'request'),
    );
  }
}
