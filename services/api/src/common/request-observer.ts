import type { RequestHandler } from 'express';

/** Holds the route pattern, never the URL, headers or body, which hold tokens and personal data. */
export interface RequestSummary {
  method: string;
  route: string;
  status: number;
  durationMs: number;
}

/** Returns middleware that calls `onFinish` after each response. */
export function observeRequests(onFinish: (summary: RequestSummary) => void): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.once('finish', () => {
      const route: { path: string } | undefined = request.route;
      onFinish({
        method: request.method,
        route: route?.path ?? 'unmatched',
        status: response.statusCode,
        durationMs: performance.now() - startTime,
      });
    });
    next();
  };
}
