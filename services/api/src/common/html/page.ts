import { type Html, html } from './html.js';
import { PAGE_STYLES } from './page-styles.js';

const LOGO = html`<svg width="40" height="40" viewBox="0 0 64 64" aria-hidden="true">
  <rect width="64" height="64" rx="18" fill="#2459C9" />
  <rect x="20" y="11" width="6" height="42" rx="3" fill="#FFFFFF" />
  <rect x="38" y="11" width="6" height="42" rx="3" fill="#FFFFFF" />
  <path d="M26 17h12v4H26zM26 27h12v4H26z" fill="#FFFFFF" opacity=".45" />
  <rect x="13" y="37" width="38" height="8" rx="4" fill="#86E8BD" />
</svg>`;

/** Renders a web page of the API in the app's colours. */
export function renderPage(title: string, content: Html): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta property="og:title" content="${title} · Firstrung" />
        <meta property="og:description" content="Prove your skills and find your first job." />
        <title>${title} · Firstrung</title>
        ${PAGE_STYLES}
      </head>
      <body>
        <header><div>${LOGO} Firstrung</div></header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`.markup;
}
