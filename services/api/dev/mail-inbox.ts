import { type ChildProcess, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout } from 'node:timers/promises';
import getPort from 'get-port';
import { StartupError } from '../src/common/startup-error.js';

export interface MailInbox {
  smtpUrl: string;
  webUrl: string;
}

async function waitUntilServing(url: string, child: ChildProcess): Promise<void> {
  while (child.exitCode === null && child.signalCode === null) {
    const response = await fetch(url).catch(() => undefined);
    if (response?.ok) return;
    await setTimeout(100);
  }
  throw new StartupError(`The mail inbox exited before it served ${url}.`);
}

/** Starts MailDev as a child process, because it calls `process.exit` on signals. It ends with this process. */
export async function startMailInbox(preferredWebPort?: number): Promise<MailInbox> {
  const smtpPort = await getPort();
  const webPort = await getPort({ port: preferredWebPort });
  const executablePath = createRequire(import.meta.url).resolve('maildev/bin/maildev');
  const options = [
    '--silent',
    '--ip',
    '127.0.0.1',
    '--smtp',
    String(smtpPort),
    '--web',
    String(webPort),
    '--hide-extensions',
    'STARTTLS',
  ];
  const child = spawn(process.execPath, [executablePath, ...options], { stdio: 'ignore' });
  process.once('exit', () => child.kill());

  const webUrl = `http://127.0.0.1:${webPort}`;
  await waitUntilServing(`${webUrl}/healthz`, child);
  return { smtpUrl: `smtp://127.0.0.1:${smtpPort}`, webUrl };
}
