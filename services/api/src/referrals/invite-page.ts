import { html } from '../common/html/html.js';
import { renderPage } from '../common/html/page.js';
import type { Config } from '../config/config.js';

export function renderInvitePage(code: string, config: Config): string {
  const appLinkUrl = `${config.APP_URL}invite?${new URLSearchParams({ code }).toString()}`;
  const storeLinks = [
    { label: 'Get it on Google Play', url: config.PLAY_STORE_URL },
    { label: 'Get it on the App Store', url: config.APP_STORE_URL },
  ].flatMap(({ label, url }) => (url ? [html`<a class="button secondary" href="${url}">${label}</a>`] : []));

  return renderPage(
    'A friend invited you',
    html`<p>Prove your skills, get matched to fresher jobs and track every application.</p>
      <h2>Your referral code</h2>
      <p class="code">${code}</p>
      <a class="button" href="${appLinkUrl}">Open Firstrung</a>
      <p>No app yet? Install Firstrung, then open this link again or enter the code when you join.</p>
      ${storeLinks}`,
  );
}
