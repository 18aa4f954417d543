import { html } from '../common/html/html.js';
import { renderPage } from '../common/html/page.js';

export function renderTermsPage(supportEmail: string): string {
  return renderPage(
    'Terms of use',
    html`<p>By using Firstrung you accept these terms and the <a href="privacy">privacy policy</a>.</p>
      <h2>Your account</h2>
      <p>
        You must be 18 or older. Use an email address that you control, and keep your sign-in links and codes to
        yourself. An account is either a candidate or a recruiter, and the role cannot be changed.
      </p>
      <h2>Candidates</h2>
      <p>
        Keep your profile and résumé truthful, and take tests and labs yourself. Match scores and ranks are guides. They
        do not promise an interview or a job.
      </p>
      <h2>Recruiters</h2>
      <p>
        Post only real jobs that you are allowed to hire for. Never ask a candidate for a fee, a deposit or a purchase.
        Use applicants' details only for hiring, and do not discriminate unlawfully.
      </p>
      <h2>What you post</h2>
      <p>
        It stays yours. You allow us to store it and show it as the privacy policy describes. We may take down a job or
        suspend an account that breaks these terms.
      </p>
      <h2>Plans</h2>
      <p>
        A plan that you activate with a code lasts until the date on the Plans screen and does not renew. Each code
        works for one account. When a plan ends, your applications, open jobs and progress stay, and the Free limits
        apply again. Deleting your account ends your plan.
      </p>
      <h2>Referral points</h2>
      <p>
        You earn points when a friend joins with your code, completes a profile and takes a test. Each mailbox counts
        once, and you cannot refer yourself. Points have no cash value and do not change your rank.
      </p>
      <h2>Contact</h2>
      <p>Write to <a href="mailto:${supportEmail}">${supportEmail}</a>.</p>`,
  );
}
