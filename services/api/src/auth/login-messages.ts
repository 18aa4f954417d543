import { html } from '../common/html/html.js';
import { renderPage } from '../common/html/page.js';
import { renderActionEmail } from '../mail/action-email.js';
import type { MailMessage } from '../mail/mailer.js';

export const LOGIN_LIFETIME_MINUTES = 15;

export function renderLoginEmail(to: string, linkUrl: string, code: string): MailMessage {
  return renderActionEmail({
    to,
    subject: 'Sign in to Firstrung',
    introduction: `Tap the button on your phone. It works once, for the next ${LOGIN_LIFETIME_MINUTES} minutes.`,
    buttonLabel: 'Sign in',
    buttonUrl: linkUrl,
    code: { label: 'On another device? Enter this code in the app:', value: code },
    footnote: "Didn't ask for this? You can ignore it. Never share the link or the code, even with a recruiter.",
  });
}

export function renderLoginPage(appLinkUrl: string): string {
  return renderPage(
    'One more tap',
    html`<p>Open the app to finish signing in.</p>
      <a class="button" href="${appLinkUrl}">Open Firstrung</a>
      <p>Is the app on another device? Enter the 8-character code from the email there instead.</p>`,
  );
}
