import { join } from 'node:path';
import compress from '@fastify/compress';
import helmet, { type FastifyHelmetOptions } from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { createApp } from '../common/create-app.js';
import { JsonLogger } from '../common/logging.js';
import { type LabDependencies, LabServerModule } from './lab-server.module.js';

// The page may be framed: it uses no cookies and shows nothing without a token in its own URL.
const SECURITY_HEADERS: FastifyHelmetOptions = {
  xFrameOptions: false,
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // CodeMirror adds its styles at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ['data:'],
      baseUri: ["'none'"],
      frameSrc: ["'none'"],
    },
  },
};

/** `pageDirectory` holds the build of lab-page/. */
export async function createLabApp(
  dependencies: LabDependencies,
  pageDirectory: string,
): Promise<NestFastifyApplication> {
  const app = await createApp(LabServerModule.register(dependencies), new JsonLogger(dependencies.config.LOG_LEVEL));
  await app.register(helmet, SECURITY_HEADERS);
  await app.register(compress);
  await app.register(serveStatic, {
    root: join(pageDirectory, 'assets'),
    prefix: '/assets/',
    immutable: true,
    maxAge: '1y',
  });
  const server = app.getHttpAdapter().getInstance();
  server.get('/labs/:track/:module', (_request, reply) =>
    reply.sendFile('index.html', pageDirectory, { immutable: false, maxAge: 0 }),
  );
  return app;
}
