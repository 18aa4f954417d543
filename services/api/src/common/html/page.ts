import { type Html, html } from './html.js';

const LOGO = html`<svg width="40" height="40" viewBox="0 0 64 64" aria-hidden="true">
  <rect width="64" height="64" rx="18" fill="#2459C9" />
  <rect x="20" y="11" width="6" height="42" rx="3" fill="#FFFFFF" />
  <rect x="38" y="11" width="6" height="42" rx="3" fill="#FFFFFF" />
  <path d="M26 17h12v4H26zM26 27h12v4H26z" fill="#FFFFFF" opacity=".45" />
  <rect x="13" y="37" width="38" height="8" rx="4" fill="#86E8BD" />
</svg>`;

const STYLES = html`<style>
  :root {
    color-scheme: light dark;
    --background: #f0f3f9;
    --surface: #ffffff;
    --text: #14233f;
    --secondary: #4e5e7a;
    --primary: #2459c9;
    --outline: #75849f;
    --danger: #b3252f;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #0b1322;
      --surface: #172339;
      --text: #eef3fb;
      --secondary: #a9b7ce;
      --primary: #8ab3ff;
      --outline: #7f90ae;
      --danger: #ffa0a5;
    }
  }
  * {
    box-sizing: border-box;
  }
  body {
    margin: 0;
    background: var(--background);
    color: var(--text);
    font:
      16px/1.5 system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  header {
    padding: 32px 16px 64px;
    background: linear-gradient(135deg, #14233f, #1f4dae);
    color: #ffffff;
  }
  header div {
    display: flex;
    align-items: center;
    gap: 12px;
    max-width: 528px;
    margin: auto;
    font-size: 22px;
    font-weight: 700;
  }
  main {
    width: calc(100% - 32px);
    max-width: 528px;
    margin: -36px auto 32px;
    padding: 24px;
    border-radius: 22px;
    background: var(--surface);
  }
  h1 {
    margin: 0 0 8px;
    font-size: 24px;
    line-height: 1.25;
  }
  h2 {
    margin: 24px 0 4px;
    font-size: 18px;
  }
  h2 + p,
  h2 + ul {
    margin-top: 8px;
  }
  main > :last-child {
    margin-bottom: 0;
  }
  p,
  li {
    color: var(--secondary);
  }
  ul {
    padding-left: 20px;
  }
  li + li {
    margin-top: 8px;
  }
  a {
    color: var(--primary);
  }
  label {
    display: block;
    margin-bottom: 8px;
    font-size: 14px;
    font-weight: 700;
  }
  input {
    width: 100%;
    min-height: 52px;
    padding: 0 16px;
    border: 1px solid var(--outline);
    border-radius: 14px;
    background: none;
    color: inherit;
    font: inherit;
  }
  .button {
    display: block;
    width: 100%;
    margin: 20px 0;
    padding: 14px;
    border: 0;
    border-radius: 999px;
    background: var(--text);
    color: var(--surface);
    font: inherit;
    font-weight: 700;
    text-align: center;
    text-decoration: none;
  }
  .code {
    margin: 0;
    padding: 14px;
    border-radius: 14px;
    background: var(--background);
    color: var(--text);
    font:
      700 26px/1.2 Menlo,
      Consolas,
      monospace;
    letter-spacing: 4px;
    text-align: center;
  }
  .button.danger {
    background: var(--danger);
  }
  .button.secondary {
    margin: 8px 0;
    background: var(--background);
    color: var(--primary);
  }
  .error {
    font-weight: 700;
    color: var(--danger);
  }
</style>`;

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
        ${STYLES}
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
