import { once } from 'node:events';
import type { Server } from 'node:http';
import type { INestApplication } from '@nestjs/common';
import { StartupError } from './startup-error.js';

/** Without `host`, the server listens on every interface. */
export async function bindServer(server: Server, port: number, settingName: string, host?: string): Promise<void> {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'EADDRINUSE') {
      throw new StartupError(`Port ${port} is in use. Stop the program that holds it, or set ${settingName}.`);
    }
    throw error;
  }
}

/** Unlike `app.listen`, does not also log the error that it throws. */
export async function listenOnPort(app: INestApplication, port: number, settingName: string): Promise<void> {
  await app.init();
  await bindServer(app.getHttpServer(), port, settingName);
}
