import type { FastifyPluginAsync } from 'fastify';

export const APP_LINK_PATH = '/open-app/';

/** Sends an app link to Expo Go on a phone and to the browser preview elsewhere, so that one email serves both. */
export function createAppLinkRedirect(lanAddress: string, expoPort: number): FastifyPluginAsync {
  return async (server) => {
    server.get(`${APP_LINK_PATH}*`, (request, reply) => {
      const isPhone = /Android|iPhone|iPad/.test(request.headers['user-agent'] ?? '');
      const baseUrl = isPhone ? `exp://${lanAddress}:${expoPort}/--/` : `http://localhost:${expoPort}/`;
      return reply.redirect(baseUrl + request.url.slice(APP_LINK_PATH.length));
    });
  };
}
