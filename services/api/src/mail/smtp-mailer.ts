import { createTransport, type Transporter } from 'nodemailer';
import type { Config } from '../config/config.js';
import { Mailer, type MailMessage } from './mailer.js';

const SMTP_TIMEOUT_MS = 20_000;

export class SmtpMailer extends Mailer {
  private readonly transporter: Transporter;

  constructor(private readonly config: Config) {
    super();
    this.transporter = createTransport({
      url: config.SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
  }

  async sendMail(message: MailMessage): Promise<void> {
    try {
      await this.transporter.sendMail({ ...message, from: this.config.MAIL_FROM });
    } catch (error) {
      // The original message quotes the recipient's address, and task errors are logged and stored.
      const { code, responseCode } = error as { code?: string; responseCode?: number };
      throw new Error(`SMTP delivery failed with code=${code} responseCode=${responseCode}`);
    }
  }
}
