import { existsSync } from 'node:fs';
import { join } from 'node:path';
import serveStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';

/** Serves the app's web export, with its index.html for every path outside the API that is not a file. */
export function createWebBuildRoutes(webDirectory: string): FastifyPluginAsync {
  return async (server) => {
    await server.register(serveStatic, { root: webDirectory, serve: false });
    // The API's content security policy would block the app's own images and lab frame.
    server.get<{ Params: { '*': string } }>('/*', { helmet: false }, (request, reply) => {
      const path = request.params['*'];
      if (path.startsWith('api/')) return reply.callNotFound();
      return reply.sendFile(path !== '' && existsSync(join(webDirectory, path)) ? path : 'index.html');
    });
  };
}
