import { html } from '../common/html/html.js';
import type { MailMessage } from './mailer.js';

export interface ActionEmail {
  to: string;
  subject: string;
  introduction: string;
  buttonLabel: string;
  buttonUrl: string;
  code?: { label: string; value: string };
  footnote: string;
}

// Apple Mail and Outlook's apps apply this. Gmail ignores the query and darkens the inline colours by itself.
const DARK_THEME = html`<style>
  :root {
    color-scheme: light dark;
  }
  @media (prefers-color-scheme: dark) {
    .page {
      background-color: #0b1322 !important;
      color: #eef3fb !important;
    }
    .card {
      background-color: #172339 !important;
    }
    .brand,
    .code {
      background-color: #1d345c !important;
    }
    .secondary {
      color: #a9b7ce !important;
    }
    .button {
      background-color: #8ab3ff !important;
      color: #0b1322 !important;
    }
  }
</style>`;

/** Renders an email with one button. The light theme is inline, because some mail clients drop style sheets. */
export function renderActionEmail({
  to,
  subject,
  introduction,
  buttonLabel,
  buttonUrl,
  code,
  footnote,
}: ActionEmail): MailMessage {
  const codeBlock = code
    ? html`<p class="secondary" style="margin:0 0 8px;color:#4e5e7a">${code.label}</p>
        <p
          class="code"
          style="margin:0 0 24px;padding:14px 0;border-radius:14px;background-color:#e2ecfe;font:700 24px/1.2 Menlo,Consolas,monospace;letter-spacing:3px;text-align:center"
        >
          ${code.value}
        </p>`
    : html``;
  const body = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="supported-color-schemes" content="light dark" />
        <title>${subject}</title>
        ${DARK_THEME}
      </head>
      <body
        class="page"
        style="margin:0;padding:24px 16px;background-color:#f0f3f9;color:#14233f;font:16px/1.5 Roboto,Helvetica,Arial,sans-serif;overflow-wrap:anywhere"
      >
        <div
          class="card"
          style="max-width:480px;margin:auto;border-radius:22px;background-color:#ffffff;overflow:hidden"
        >
          <div
            class="brand"
            style="padding:20px 24px;border-bottom:4px solid #86e8bd;background-color:#14233f;color:#ffffff;font-size:22px;font-weight:700"
          >
            Firstrung
          </div>
          <div style="padding:24px">
            <h1 style="margin:0 0 8px;font-size:24px;line-height:1.25">${subject}</h1>
            <p class="secondary" style="margin:0;color:#4e5e7a">${introduction}</p>
            <a
              class="button"
              href="${buttonUrl}"
              style="display:block;margin:24px 0;padding:14px;border-radius:999px;background-color:#2459c9;color:#ffffff;font-weight:700;text-align:center;text-decoration:none"
              >${buttonLabel}</a
            >
            ${codeBlock}
            <p class="secondary" style="margin:0;color:#4e5e7a;font-size:14px">${footnote}</p>
          </div>
        </div>
      </body>
    </html>`;
  const paragraphs = [
    introduction,
    `${buttonLabel}: ${buttonUrl}`,
    ...(code ? [`${code.label} ${code.value}`] : []),
    footnote,
  ];
  return { to, subject, text: paragraphs.join('\n\n'), html: body.markup };
}
