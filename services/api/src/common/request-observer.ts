import type { NestFastifyApplication } from '@nestjs/platform-fastify';

/** Holds the route pattern, never the URL, headers or body, which hold tokens and personal data. */
export interface RequestSummary {
  method: string;
  route: string;
  status: number;
  durationMs: number;
}

/** Calls `onFinish` after each response. Call it before `app` is initialised. */
export function observeRequests(app: NestFastifyApplication, onFinish: (summary: RequestSummary) => void): void {
  const server = app.getHttpAdapter().getInstance();
  server.addHook('onResponse', (request, reply, done) => {
    onFinish({
      method: request.method,
      route: request.routeOptions.url ?? 'unmatched',
      status: reply.statusCode,
      durationMs: reply.elapsedTime,
    });
    done();
  });
}
