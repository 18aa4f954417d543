import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { FastifyInstance } from 'fastify';
import { StartupError } from './startup-error.js';

// Node then binds IPv6 and IPv4, or IPv4 alone on a host without IPv6. Fastify's default is localhost.
const ALL_INTERFACES = '';

export async function bindServer(
  server: FastifyInstance,
  port: number,
  settingName: string,
  host: string = ALL_INTERFACES,
): Promise<void> {
  try {
    await server.listen({ port, host });
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'EADDRINUSE') {
      throw new StartupError(`Port ${port} is in use. Stop the program that holds it, or set ${settingName}.`);
    }
    throw error;
  }
}

/** Listens on every interface. Unlike `app.listen`, it does not also log the error that it throws. */
export async function listenOnPort(app: NestFastifyApplication, port: number, settingName: string): Promise<void> {
  await app.init();
  await bindServer(app.getHttpAdapter().getInstance(), port, settingName);
}
