import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { ApiError } from '../common/errors/api-error.js';
import { type Config, InjectConfig } from '../config/config.js';

const WINDOW_MS = 60_000;

/** Limits each user's requests to this replica. It counts in memory, because it runs on every request. */
@Injectable()
export class RequestLimiter {
  private readonly countsByUserId = new Map<string, number>();
  private windowIndex = 0;

  constructor(
    private readonly clock: Clock,
    @InjectConfig() private readonly config: Config,
  ) {}

  countRequest(userId: string): void {
    const nowMs = this.clock.now().getTime();
    const windowIndex = Math.floor(nowMs / WINDOW_MS);
    if (windowIndex !== this.windowIndex) {
      this.windowIndex = windowIndex;
      this.countsByUserId.clear();
    }
    const requestCount = (this.countsByUserId.get(userId) ?? 0) + 1;
    this.countsByUserId.set(userId, requestCount);

    const maxCount = this.config.USER_REQUESTS_PER_MINUTE;
    if (requestCount > maxCount) {
      throw new ApiError('rate_limited', `A user may send ${maxCount} requests in a minute`, {
        retryAfterSeconds: Math.ceil((WINDOW_MS - (nowMs % WINDOW_MS)) / 1000),
      });
    }
  }
}
