import { Logger } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import type { Config } from '../config/config.js';
import { Mailer, type MailMessage } from './mailer.js';

const SMTP_TIMEOUT_MS = 20_000;
/** The replies to RCPT TO that mean "no such mailbox" (RFC 5321). Retrying them harms the sender's reputation. */
const UNKNOWN_MAILBOX_REPLY_CODES = [550, 551, 553];

interface SmtpError {
  code?: string;
  command?: string;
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
      const { code, command, responseCode = 0 } = error as SmtpError;
      const description = `SMTP delivery failed with code=${code} responseCode=${responseCode}`;
      if (command !== 'RCPT TO' || !UNKNOWN_MAILBOX_REPLY_CODES.includes(responseCode)) throw new Error(description);
      this.logger.warn(description);
    }
  }
}
