import { fork } from 'node:child_process';
import { once } from 'node:events';
import { API_DIRECTORY, WEB_BUILD_DIRECTORY } from './paths';

interface ServerAddresses {
  origin: string;
  inboxUrl: string;
  databaseUrl: string;
}

export interface Server extends ServerAddresses {
  stop: () => Promise<void>;
}

export interface ServerOptions {
  /** Seeds the demo data of `npm run dev`. */
  includesDemo: boolean;
  /** Runs labs in the real sandbox instead of the stand-in runner. */
  usesLabSandbox: boolean;
}

/** Starts the API with its own database, inbox and lab server on free ports. It also serves the app's web build. */
export async function startServer({ includesDemo, usesLabSandbox }: ServerOptions): Promise<Server> {
  const options = [
    '--web-directory',
    WEB_BUILD_DIRECTORY,
    ...(includesDemo ? ['--demo'] : []),
    ...(usesLabSandbox ? ['--lab-sandbox'] : []),
  ];
  const child = fork('.build/dev/e2e-main.js', options, { cwd: API_DIRECTORY, execArgv: [] });
  const exited = once(child, 'exit');
  const addresses = await new Promise<ServerAddresses>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (code) => reject(new Error(`The API exited with code ${code} before it was ready`)));
  });
  return {
    ...addresses,
    async stop() {
      if (child.connected) child.disconnect();
      await exited;
    },
  };
}
