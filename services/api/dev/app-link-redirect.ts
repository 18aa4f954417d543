import type { RequestHandler } from 'express';

export const APP_LINK_PATH = '/open-app/';

/** Sends an app link to Expo Go on a phone and to the browser preview elsewhere, so that one email serves both. */
export function createAppLinkRedirect(lanAddress: string, expoPort: number): RequestHandler {
  return (request, response, next) => {
    if (!request.url.startsWith(APP_LINK_PATH)) return next();
    const isPhone = /Android|iPhone|iPad/.test(request.get('User-Agent') ?? '');
    const baseUrl = isPhone ? `exp://${lanAddress}:${expoPort}/--/` : `http://localhost:${expoPort}/`;
    response.redirect(baseUrl + request.url.slice(APP_LINK_PATH.length));
  };
}
