export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export abstract class Mailer {
  abstract sendMail(message: MailMessage): Promise<void>;
}
