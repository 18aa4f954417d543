import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import getPort from 'get-port';
import { afterAll, expect, inject } from 'vitest';
import type { Environment } from '../../src/config/environment.js';
import { createApiClient, type TestServer } from '../support/test-server.js';
import { waitUntil } from '../support/wait-until.js';

/** An empty variable is unset, and keeps a developer's .env from setting it. */
const UNSET_VARIABLES = { S3_BUCKET: '', PUSH_GATEWAY_URL: '', METRICS_PORT: '', METRICS_HOST: '' };

/** The built server as a child process, with its task worker running. */
export class Replica {
  readonly origin: string;
  readonly exitCode: Promise<number | null>;
  /** Standard output and standard error. */
  output = '';
  private readonly child: ChildProcess;

  constructor(environment: Environment) {
    this.origin = `http://127.0.0.1:${environment.PORT}`;
    this.child = spawn(process.execPath, [join(inject('serverDirectory'), 'main.js')], { env: environment });
    for (const stream of [this.child.stdout, this.child.stderr]) stream.on('data', (chunk) => (this.output += chunk));
    this.exitCode = once(this.child, 'close').then(([code]) => code);
  }

  createClient(user?: { sessionToken: string }) {
    return createApiClient(this.origin, user?.sessionToken);
  }

  stop(signal: 'SIGTERM' | 'SIGKILL') {
    this.child.kill(signal);
    return this.exitCode;
  }
}

/** Returns functions that start replicas on the database and storage of `server`. They end with the test file. */
export function useReplicas(server: TestServer, getEnvironment: () => Environment = () => ({})) {
  const replicas: Replica[] = [];
  afterAll(() => Promise.all(replicas.map((replica) => replica.stop('SIGKILL'))));

  async function spawnReplica(environment: Environment = {}) {
    const defaults = { ...server.environment, ...UNSET_VARIABLES, PORT: String(await getPort()), LOG_LEVEL: 'info' };
    const replica = new Replica({ ...defaults, ...getEnvironment(), ...environment });
    replicas.push(replica);
    return replica;
  }

  async function startReplica(environment: Environment = {}) {
    const replica = await spawnReplica(environment);
    await waitUntil(() => expect(replica.output).toContain('Listening on port'));
    return replica;
  }

  return { spawnReplica, startReplica };
}
