export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export abstract class Mailer {
  /** Rejects if a retry can succeed. A message to a mailbox that does not exist is dropped. */
  abstract sendMail(message: MailMessage): Promise<void>;
}
