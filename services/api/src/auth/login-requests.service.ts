import { Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns';
import { DataSource, type EntityManager, In, LessThan, MoreThan } from 'typeorm';
import { Clock } from '../common/clock.js';
import { ApiError } from '../common/errors/api-error.js';
import { generateCode, generateToken, hashToken, hashWithKey, normalizeCode } from '../common/tokens.js';
import { type Config, InjectConfig } from '../config/config.js';
import { LoginRequest } from '../database/entities/index.js';
import { Mailer } from '../mail/mailer.js';
import { TaskQueue } from '../tasks/task-queue.js';
import { LOGIN_LIFETIME_MINUTES, renderLoginEmail } from './login-messages.js';

const LOGIN_CODE_LENGTH = 8;
const MAX_FAILED_CODE_COUNT = 5;
/** How long an unsent email is retried while SMTP is down. */
const DELIVERY_WINDOW_MINUTES = 24 * 60;

/** Issues and consumes the single-use links and codes that prove control of an email address. */
@Injectable()
export class LoginRequestsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly mailer: Mailer,
    private readonly taskQueue: TaskQueue,
    @InjectConfig() private readonly config: Config,
  ) {}

  async createLoginRequest(email: string): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const expiresAt = addMinutes(this.clock.now(), DELIVERY_WINDOW_MINUTES);
      const { id } = await manager.save(manager.create(LoginRequest, { email, expiresAt }));
      await this.taskQueue.enqueue(manager, 'send-login-email', { loginRequestId: id }, { priority: -1 });
    });
  }

  /** Generates the token and code here, not at request time, so that the task queue never stores them. */
  async sendLoginEmail(loginRequestId: string): Promise<void> {
    const { manager } = this.dataSource;
    const request = await manager.findOneBy(LoginRequest, { id: loginRequestId, sent: false });
    if (!request) return;

    const token = generateToken();
    const code = generateCode(LOGIN_CODE_LENGTH);
    await manager.update(LoginRequest, request.id, { tokenHash: hashToken(token), codeHash: this.hashCode(code) });
    const expiresAt = addMinutes(this.clock.now(), LOGIN_LIFETIME_MINUTES);
    const linkUrl = `${this.config.PUBLIC_URL}/api/v1/auth/open?token=${token}`;
    await this.mailer.sendMail(renderLoginEmail(request.email, linkUrl, code));
    // expiresAt is written only after the send, so that a failed attempt does not shorten the delivery window.
    await manager.update(LoginRequest, request.id, { sent: true, expiresAt });
  }

  /** Returns the email address that `token` proves. */
  async consumeToken(token: string): Promise<string> {
    const [[request]] = await this.dataSource.query<[{ email: string }[], number]>(
      'DELETE FROM login_requests WHERE token_hash = $1 AND expires_at > $2 RETURNING email',
      [hashToken(token), this.clock.now()],
    );
    if (!request) throw new ApiError('link_expired', 'The login token is unknown, used or expired');
    return request.email;
  }

  async consumeCode(email: string, code: string): Promise<void> {
    // The error is thrown after the commit, because a rollback would undo the count of failed codes.
    const error = await this.dataSource.transaction((manager) => this.checkCode(manager, email, code));
    if (error) throw error;
  }

  async deleteExpiredRequests(): Promise<void> {
    await this.dataSource.manager.delete(LoginRequest, { expiresAt: LessThan(this.clock.now()) });
  }

  async deleteRequestsForEmail(manager: EntityManager, email: string): Promise<void> {
    await manager.delete(LoginRequest, { email });
  }

  private async checkCode(manager: EntityManager, email: string, code: string): Promise<ApiError | undefined> {
    const requests = await manager.find(LoginRequest, {
      where: { email, expiresAt: MoreThan(this.clock.now()), failedCodeCount: LessThan(MAX_FAILED_CODE_COUNT) },
      order: { id: 'ASC' },
      lock: { mode: 'pessimistic_write' },
    });
    if (requests.length === 0) return new ApiError('link_expired', 'The email has no active login code');

    const codeHash = this.hashCode(code);
    const matchingRequest = requests.find((request) => request.codeHash === codeHash);
    if (matchingRequest) {
      await manager.delete(LoginRequest, matchingRequest.id);
      return undefined;
    }
    await manager.increment(LoginRequest, { id: In(requests.map(({ id }) => id)) }, 'failedCodeCount', 1);
    return new ApiError('invalid_login_code', 'The login code does not match', {
      fieldErrors: { code: "That code isn't right. Check the email and try again." },
    });
  }

  private hashCode(code: string): string {
    return hashWithKey(normalizeCode(code), this.config.SECRET_KEY);
  }
}
