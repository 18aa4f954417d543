import { Logger } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import type { Config } from '../config/config.js';
import { Mailer, type MailMessage } from './mailer.js';

const SMTP_TIMEOUT_MS = 20_000;
/**
 * The enhanced status codes (RFC 3463) of a recipient that does not exist. Retrying one harms the sender's reputation.
 * A bare 550 is not enough: a server that refuses to relay answers it too.
 */
const UNKNOWN_RECIPIENT_PATTERN = /^55\d[ -]5\.1\.[1236]\b/;

interface SmtpError {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

export class SmtpMailer extends Mailer {
  private readonly logger = new Logger(SmtpMailer.name);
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
      const { code, command, response = '', responseCode } = error as SmtpError;
      const description = `SMTP delivery failed with code=${code} responseCode=${responseCode}`;
      if (command !== 'RCPT TO' || !UNKNOWN_RECIPIENT_PATTERN.test(response)) throw new Error(description);
      this.logger.warn(description);
    }
  }
}
