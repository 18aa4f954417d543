import { Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns';
import { jwtVerify, SignJWT } from 'jose';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock.js';
import { ApiError } from '../common/errors/api-error.js';
import { type Config, InjectConfig } from '../config/config.js';
import { User } from '../database/entities/index.js';
import { Mailer } from '../mail/mailer.js';
import { RateLimitsService } from '../rate-limits/rate-limits.service.js';
import { TaskQueue } from '../tasks/task-queue.js';
import { DELETION_LINK_LIFETIME_MINUTES, renderDeletionEmail } from './deletion-messages.js';

const TOKEN_AUDIENCE = 'account-deletion';

/** Proves by email that a request from the web page comes from the account's owner. */
@Injectable()
export class DeletionRequestsService {
  private readonly signingKey: Buffer;

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly mailer: Mailer,
    private readonly rateLimitsService: RateLimitsService,
    private readonly taskQueue: TaskQueue,
    @InjectConfig() private readonly config: Config,
  ) {
    this.signingKey = Buffer.from(config.SECRET_KEY);
  }

  async requestDeletion(email: string, clientAddress: string): Promise<void> {
    await this.rateLimitsService.countRequest('deletionRequestsPerAddress', clientAddress);
    await this.rateLimitsService.countRequest('deletionRequestsPerEmail', email);
    const { manager } = this.dataSource;
    const user = await manager.findOneBy(User, { email });
    if (user) await this.taskQueue.enqueue(manager, 'send-deletion-email', { userId: user.id });
  }

  /** The token names the user's id, so it works once and never for a later account with the same email. */
  async sendConfirmationEmail(userId: string): Promise<void> {
    const user = await this.dataSource.manager.findOneBy(User, { id: userId });
    if (!user?.email) return;
    const token = await new SignJWT({ userId })
      .setProtectedHeader({ alg: 'HS256' })
      .setAudience(TOKEN_AUDIENCE)
      .setExpirationTime(addMinutes(this.clock.now(), DELETION_LINK_LIFETIME_MINUTES))
      .sign(this.signingKey);
    await this.mailer.sendMail(
      renderDeletionEmail(user.email, `${this.config.PUBLIC_URL}/api/v1/confirm-deletion?token=${token}`),
    );
  }

  async getTokenOwner(token: string): Promise<{ id: string; email: string }> {
    const options = { audience: TOKEN_AUDIENCE, currentDate: this.clock.now() };
    const result = await jwtVerify<{ userId: string }>(token, this.signingKey, options).catch(() => undefined);
    const user = result && (await this.dataSource.manager.findOneBy(User, { id: result.payload.userId }));
    if (!user?.email)
      throw new ApiError('link_expired', 'The deletion token is invalid or expired, or its user was deleted');
    return { id: user.id, email: user.email };
  }
}
