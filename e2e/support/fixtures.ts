import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { createApiClient } from './api-client';
import { startServer, type Server, type ServerOptions } from './server';

const SERVER_START_TIMEOUT_MS = 300_000;

/** Keeps one server for the tests of a worker, and replaces it when a test needs or leaves other state. */
class ServerCache {
  private server?: Server;

  constructor(private readonly options: ServerOptions) {}

  async getServer(): Promise<Server> {
    return (this.server ??= await startServer(this.options));
  }

  async discardServer(): Promise<void> {
    await this.server?.stop();
    this.server = undefined;
  }
}

interface WorkerFixtures extends ServerOptions {
  serverCache: ServerCache;
}

interface TestFixtures {
  /** Gives each test an empty database, for tests of the feed, search or the leaderboard. */
  isolatesDatabase: boolean;
  server: Server;
  /** Moves the server's clock forward. The next test gets a new server. */
  advanceClock: (seconds: number) => Promise<void>;
  /** Opens a page with its own storage: a second phone. */
  openSecondPage: () => Promise<Page>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  includesDemo: [false, { scope: 'worker', option: true }],
  usesLabSandbox: [false, { scope: 'worker', option: true }],
  isolatesDatabase: [false, { option: true }],

  serverCache: [
    async ({ includesDemo, usesLabSandbox }, use) => {
      const serverCache = new ServerCache({ includesDemo, usesLabSandbox });
      await use(serverCache);
      await serverCache.discardServer();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ serverCache, isolatesDatabase }, use) => {
      if (isolatesDatabase) await serverCache.discardServer();
      await use(await serverCache.getServer());
    },
    { timeout: SERVER_START_TIMEOUT_MS },
  ],

  baseURL: ({ server }, use) => use(server.origin),

  context: async ({ context }, use) => {
    const errors: string[] = [];
    context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
    await use(context);
    expect(errors, 'uncaught errors in the app').toEqual([]);
  },

  advanceClock: async ({ server, serverCache }, use) => {
    await use((seconds) => createApiClient(server.origin).post('/dev/clock', { seconds }));
    await serverCache.discardServer();
  },

  openSecondPage: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
