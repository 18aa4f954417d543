import { html } from '../common/html/html.js';
import { renderPage } from '../common/html/page.js';

/** Describes what the database and file storage hold. Change it with any feature that stores personal data. */
export function renderPrivacyPage(supportEmail: string): string {
  return renderPage(
    'Privacy policy',
    html`<p>Firstrung stores what it needs to match graduates with jobs. The app has no ads and no trackers.</p>
      <h2>What we store</h2>
      <ul>
        <li>
          <b>Everyone:</b> your email, role, plan, notifications and notification choices, when each signed-in device
          was last used, and its push token if you allow notifications.
        </li>
        <li>
          <b>Candidates:</b> your name, graduation year, degree, college, city, skills, bio and résumé; your
          applications, cover notes and invitations; jobs you saved or reported and companies you hid; test and
          assessment answers, completed labs, points and rank history; who referred you and whom you referred.
        </li>
        <li>
          <b>Recruiters:</b> your company's name, website, size and logo; your jobs, invitations, messages to candidates
          and private notes.
        </li>
        <li>
          <b>Against abuse:</b> keyed hashes of your email and network address that count recent requests. They are
          removed within two hours.
        </li>
      </ul>
      <p>Your phone keeps your recent lists so that they open offline. Signing out clears them.</p>
      <h2>Who sees it</h2>
      <ul>
        <li>
          When you apply, that job's recruiter sees your profile, email, résumé, cover note, rank, test scores and
          assessment traits. If you withdraw, or we take the job down, they can no longer open your email or résumé
          here.
        </li>
        <li>
          Recruiters find you in Candidate Search only if you turn that on. Search never shows your email or résumé.
        </li>
        <li>
          The leaderboard shows your first name, last initial and points. A friend whose code you used sees the same
          short name and whether you finished your profile and a test.
        </li>
        <li>
          Candidates see a recruiter's company and jobs, how often the company replies, and its email domain when that
          matches its website.
        </li>
        <li>Our email provider carries your sign-in emails. Apple or Google carries your push notifications.</li>
      </ul>
      <h2>How matching works</h2>
      <p>
        Match scores are calculated on our own servers from your skills, degree, city, bio, tests and labs. They never
        use your name, email, college or plan. Recruiters make every hiring decision.
      </p>
      <h2>Deleting your account</h2>
      <p>
        Delete it in Settings or <a href="delete-account">on the web</a>. You are signed out and your email is erased at
        once. Your profile, files and history are removed within 30 days, usually in minutes. We keep only:
      </p>
      <ul>
        <li>the statuses and dates of your applications, with nothing that identifies you;</li>
        <li>
          for recruiters, the title, location, pay and skills of each job, without your company's name, so that
          applicants can still read their timelines;
        </li>
        <li>the fact that an activation code or receipt was used, without who used it;</li>
        <li>
          a keyed hash of your mailbox, if your joining earned a friend a reward (so that it cannot earn one twice) or
          if your account was suspended (so that it cannot join again until we end the suspension). It cannot be turned
          back into your address.
        </li>
      </ul>
      <p>We cannot recall a résumé or an applicant list that a recruiter has already downloaded.</p>
      <h2>Questions and corrections</h2>
      <p>Edit your details in the app, or write to <a href="mailto:${supportEmail}">${supportEmail}</a>.</p>`,
  );
}
