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

/** Renders an email with one button. Styles are inline because mail clients drop style sheets. */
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
    ? html`<p style="margin:0 0 8px;color:#4e5e7a">${code.label}</p>
        <p
          style="margin:0 0 24px;padding:14px;border-radius:14px;background:#e2ecfe;font:700 26px/1.2 Menlo,Consolas,monospace;letter-spacing:4px;text-align:center"
        >
          ${code.value}
        </p>`
    : html``;
  const body = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
      </head>
      <body
        style="margin:0;padding:24px 16px;background:#f0f3f9;color:#14233f;font:16px/1.5 Roboto,Helvetica,Arial,sans-serif"
      >
        <div style="max-width:480px;margin:auto;border-radius:22px;background:#ffffff;overflow:hidden">
          <div
            style="padding:20px 24px;border-bottom:4px solid #86e8bd;background:#14233f;color:#ffffff;font-size:22px;font-weight:700"
          >
            Firstrung
          </div>
          <div style="padding:24px">
            <h1 style="margin:0 0 8px;font-size:24px;line-height:1.25">${subject}</h1>
            <p style="margin:0;color:#4e5e7a">${introduction}</p>
            <a
              href="${buttonUrl}"
              style="display:block;margin:24px 0;padding:14px;border-radius:999px;background:#2459c9;color:#ffffff;font-weight:700;text-align:center;text-decoration:none"
              >${buttonLabel}</a
            >
            ${codeBlock}
            <p style="margin:0;color:#4e5e7a;font-size:14px">${footnote}</p>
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
