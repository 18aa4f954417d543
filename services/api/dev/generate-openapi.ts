import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, getSchemaPath, SwaggerModule } from '@nestjs/swagger';
import { AppModule } from '../src/app.module.js';
import { ErrorDto } from '../src/common/errors/error.dto.js';
import { resolvePackagePath } from '../src/common/package-path.js';
import { API_PREFIX } from '../src/http-app.js';
import { parseConfig } from '../src/config/config.js';
import { createDependencies } from '../src/dependencies.js';
import { DEV_ENVIRONMENT } from './dev-environment.js';

// Preview mode resolves the modules without instantiating them, so no database is needed.
const rootModule = AppModule.register(createDependencies(parseConfig(DEV_ENVIRONMENT)));
const app = await NestFactory.create(rootModule, new FastifyAdapter(), { preview: true, logger: ['error'] });

const description = new DocumentBuilder()
  .setTitle('Firstrung API')
  .setDescription(
    'A route requires a session unless its x-access is "public". Any other x-access names the required role.',
  )
  .setVersion('1')
  .addServer(`/${API_PREFIX}`)
  .addBearerAuth()
  .addSecurityRequirements('bearer')
  .addGlobalResponse({ status: '4XX', description: 'Error', schema: { $ref: getSchemaPath(ErrorDto) } })
  .build();
const document = SwaggerModule.createDocument(app, description, {
  extraModels: [ErrorDto],
  operationIdFactory: (_controllerName, methodName) => methodName,
});
await writeFile(resolvePackagePath('openapi.json'), `${JSON.stringify(document, null, 2)}\n`);
