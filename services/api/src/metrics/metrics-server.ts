import { createServer } from 'node:http';
import type { NestExpressApplication } from '@nestjs/platform-express';
import express from 'express';
import { DataSource } from 'typeorm';
import { bindServer } from '../common/listen.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { createDurationMiddleware, createRegistry } from './metrics.js';

/** Serves the metrics of `app` on a port of their own until it closes. Call it before `app` is initialised. */
export async function startMetricsServer(app: NestExpressApplication, port: number, host: string): Promise<void> {
  const registry = createRegistry(app.get(DataSource), app.get(RealtimeService));
  app.use(createDurationMiddleware(registry));

  const server = createServer(
    express().get('/metrics', async (_request, response) => {
      response.type(registry.contentType).send(await registry.metrics());
    }),
  );
  await bindServer(server, port, 'METRICS_PORT', host);
  app.getHttpServer().once('close', () => server.close());
}
