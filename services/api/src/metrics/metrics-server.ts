import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { fastify } from 'fastify';
import { DataSource } from 'typeorm';
import { bindServer } from '../common/listen.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { createRegistry, measureRequestDurations } from './metrics.js';

/** Serves the metrics of `app` on a port of their own until it closes. Call it before `app` is initialised. */
export async function startMetricsServer(app: NestFastifyApplication, port: number, host: string): Promise<void> {
  const registry = createRegistry(app.get(DataSource), app.get(RealtimeService));
  measureRequestDurations(app, registry);

  const server = fastify().get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  await bindServer(server, port, 'METRICS_PORT', host);
  app.getHttpServer().once('close', () => void server.close());
}
