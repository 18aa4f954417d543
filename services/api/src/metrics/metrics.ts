import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { Pool } from 'pg';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { DataSource } from 'typeorm';
import type { PostgresDriver } from 'typeorm/driver/postgres/PostgresDriver.js';
import { observeRequests } from '../common/request-observer.js';
import type { RealtimeService } from '../realtime/realtime.service.js';

const TASK_COUNTS_SQL = `
  SELECT task_identifier AS task, count(*)::int AS count,
    CASE
      WHEN locked_at IS NOT NULL THEN 'running'
      WHEN attempts >= max_attempts THEN 'failed'
      WHEN attempts > 0 THEN 'retrying'
      WHEN run_at > now() THEN 'scheduled'
      ELSE 'due'
    END AS state
  FROM graphile_worker.jobs GROUP BY task, state`;

function createTaskGauge(dataSource: DataSource): Gauge {
  return new Gauge({
    name: 'firstrung_tasks',
    help: 'Tasks in the queue, which all replicas share.',
    labelNames: ['task', 'state'],
    registers: [],
    async collect(): Promise<void> {
      // The other metrics must be served during a database outage.
      const rows = await dataSource
        .query<{ task: string; state: string; count: number }[]>(TASK_COUNTS_SQL)
        .catch(() => []);
      this.reset();
      for (const { count, ...labels } of rows) this.set(labels, count);
    },
  });
}

function createPoolGauge(dataSource: DataSource): Gauge {
  const pool: Pool = (dataSource.driver as PostgresDriver).master;
  return new Gauge({
    name: 'firstrung_database_pool',
    help: 'Busy and idle connections of the request pool, and queries waiting for one.',
    labelNames: ['state'],
    registers: [],
    collect(): void {
      this.set({ state: 'busy' }, pool.totalCount - pool.idleCount);
      this.set({ state: 'idle' }, pool.idleCount);
      this.set({ state: 'waiting' }, pool.waitingCount);
    },
  });
}

function createSocketGauge(realtime: RealtimeService): Gauge {
  return new Gauge({
    name: 'firstrung_sockets',
    help: 'Signed-in sockets on this replica.',
    registers: [],
    collect(): void {
      this.set(realtime.getSocketCount());
    },
  });
}

export function createRegistry(dataSource: DataSource, realtime: RealtimeService): Registry {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  // The pool is read before the task query takes one of its connections.
  registry.registerMetric(createPoolGauge(dataSource));
  registry.registerMetric(createTaskGauge(dataSource));
  registry.registerMetric(createSocketGauge(realtime));
  return registry;
}

export function measureRequestDurations(app: NestFastifyApplication, registry: Registry): void {
  const histogram = new Histogram({
    name: 'firstrung_http_request_duration_seconds',
    help: 'Time to answer a request, by route pattern.',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  observeRequests(app, ({ durationMs, ...labels }) => histogram.observe(labels, durationMs / 1000));
}
