import { html } from '../common/html/html.js';
import { renderPage } from '../common/html/page.js';
import { renderActionEmail } from '../mail/action-email.js';
import type { MailMessage } from '../mail/mailer.js';

export const DELETION_LINK_LIFETIME_MINUTES = 60;

const CONSEQUENCES = html`<ul>
  <li>Your email, profile, résumé, scores, points and plan are erased.</li>
  <li>A candidate's active applications are withdrawn and made anonymous.</li>
  <li>A recruiter's jobs are deleted and their applicants are told.</li>
</ul>`;

export function renderDeletionEmail(to: string, linkUrl: string): MailMessage {
  return renderActionEmail({
    to,
    subject: 'Confirm deleting your Firstrung account',
    introduction: `Nothing is deleted until you confirm on the next page. The link works for ${DELETION_LINK_LIFETIME_MINUTES} minutes.`,
    buttonLabel: 'Review and confirm',
    buttonUrl: linkUrl,
    footnote: "Didn't ask for this? Ignore this email and your account stays as it is.",
  });
}

export function renderRequestPage(typedEmail = '', errorMessage = ''): string {
  return renderPage(
    'Delete your account',
    html`${errorMessage ? html`<p class="error" role="alert">${errorMessage}</p>` : html``}
      <p>We'll email you a link to confirm. You can also delete your account in the app, under Settings.</p>
      ${CONSEQUENCES}
      <form method="post" action="delete-account">
        <label for="email">The email you sign in with</label>
        <input id="email" name="email" type="email" autocomplete="email" required value="${typedEmail}" />

        <button class="button">Email me a link</button>
      </form>
      <p>The <a href="privacy">privacy policy</a> lists the little that we keep.</p>`,
  );
}

export function renderEmailSentPage(email: string): string {
  return renderPage(
    'Check your email',
    html`<p>
        If <b>${email}</b> has a Firstrung account, a link is on its way. It works for ${DELETION_LINK_LIFETIME_MINUTES}
        minutes.
      </p>
      <p>No email? Check your spam folder, or <a href="delete-account">try another address</a>.</p>`,
  );
}

export function renderConfirmationPage(email: string, token: string): string {
  return renderPage(
    'Delete this account?',
    html`<p>This deletes the account of <b>${email}</b>. It can't be undone.</p>
      ${CONSEQUENCES}
      <form method="post" action="confirm-deletion">
        <input type="hidden" name="token" value="${token}" />
        <button class="button danger">Delete my account</button>
      </form>
      <p>Changed your mind? Just close this page.</p>`,
  );
}

export function renderDeletedPage(): string {
  return renderPage(
    'Your account is deleted',
    html`<p>
      You're signed out on every device. Unless the account was suspended, you can join again with the same email.
    </p>`,
  );
}
