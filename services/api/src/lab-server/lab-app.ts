import { join } from 'node:path';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import express, { type Router } from 'express';
import helmet from 'helmet';
import { ErrorFilter } from '../common/errors/error.filter.js';
import { JsonLogger } from '../common/logging.js';
import { createValidationPipe } from '../common/validation/validation-pipe.js';
import { type LabDependencies, LabServerModule } from './lab-server.module.js';

// The page may be framed: it uses no cookies and shows nothing without a token in its own URL.
const securityHeaders = helmet({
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
});

function createPageRouter(pageDirectory: string): Router {
  const router = express.Router();
  router.use('/assets', express.static(join(pageDirectory, 'assets'), { immutable: true, maxAge: '1y' }));
  router.get('/labs/:track/:module', (_request, response) => response.sendFile('index.html', { root: pageDirectory }));
  return router;
}

/** `pageDirectory` holds the build of lab-page/. */
export async function createLabApp(
  dependencies: LabDependencies,
  pageDirectory: string,
): Promise<NestExpressApplication> {
  const logger = new JsonLogger(dependencies.config.LOG_LEVEL);
  const app = await NestFactory.create<NestExpressApplication>(LabServerModule.register(dependencies), {
    logger,
    abortOnError: false,
  });
  app.use(logger.createRequestMiddleware(), securityHeaders, compression(), createPageRouter(pageDirectory));
  app.useGlobalPipes(createValidationPipe());
  app.useGlobalFilters(new ErrorFilter());
  return app;
}
