// Starts the server's dev entry point, then Expo. Expo keeps the terminal, so its QR code and keys work.
import { fork, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const serverDirectory = join(import.meta.dirname, '../services/api');
const appDirectory = join(import.meta.dirname, '../apps/mobile');
const children = [];

/** Ends this process, and so every other child, when `child` exits. */
function superviseChild(child) {
  children.push(child);
  return child.once('exit', (exitCode) => process.exit(exitCode ?? 1));
}

process.once('exit', () => children.forEach((child) => child.kill()));
process.once('SIGTERM', () => process.exit(0));

if (!existsSync(join(serverDirectory, 'node_modules'))) {
  console.error('The server\'s packages are missing. Run "npm ci --prefix services/api" first.');
  process.exit(1);
}

console.log('Building the server...');
const build = spawn('npm run --silent build:dev', { cwd: serverDirectory, stdio: 'inherit', shell: true });
const [buildExitCode] = await once(build, 'exit');
if (buildExitCode !== 0) process.exit(1);

const server = superviseChild(fork('.build/dev/main.js', { cwd: serverDirectory, execArgv: ['--enable-source-maps'] }));
const [{ apiPort, expoPort, devHost }] = await once(server, 'message');

const expoPath = createRequire(join(appDirectory, 'package.json')).resolve('expo/bin/cli');
superviseChild(
  spawn(process.execPath, [expoPath, 'start', 'dev', '--port', String(expoPort)], {
    cwd: appDirectory,
    env: {
      ...process.env,
      EXPO_PUBLIC_API_PORT: String(apiPort),
      ...(devHost && { REACT_NATIVE_PACKAGER_HOSTNAME: devHost }),
    },
    stdio: 'inherit',
  }),
);
