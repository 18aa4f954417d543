import { format } from 'node:util';
import { CommandFactory, CommandRunnerService } from 'nest-commander';
import { vi } from 'vitest';
import { ConsoleModule } from '../../src/console/console.module.js';
import type { TestServer } from './test-server.js';

/** Runs a console command on the server's database and returns what it printed. Rejects with the command's error. */
export async function runConsole(server: TestServer, ...commandArguments: string[]) {
  const lines: string[] = [];
  const logSpy = vi.spyOn(console, 'log').mockImplementation((...values) => void lines.push(format(...values)));
  const app = await CommandFactory.createWithoutRunning(ConsoleModule.register(server.dependencies), {
    logger: false,
    errorHandler: (error) => {
      throw error;
    },
    serviceErrorHandler: (error) => {
      throw error;
    },
  });
  try {
    await app.get(CommandRunnerService).run(['node', 'console', ...commandArguments]);
    return lines.join('\n');
  } finally {
    logSpy.mockRestore();
    await app.close();
  }
}
