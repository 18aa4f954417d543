import { hashWithKey } from '../common/tokens.js';

const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/** Returns one spelling for all addresses that reach the mailbox of the lower-case `email`. */
function getMailbox(email: string): string {
  const [localPart, domain] = email.split('@');
  const [name] = localPart.split('+');
  return GMAIL_DOMAINS.includes(domain) ? `${name.replaceAll('.', '')}@gmail.com` : `${name}@${domain}`;
}

export function hashMailbox(email: string, secretKey: string): string {
  return hashWithKey(getMailbox(email), secretKey);
}
