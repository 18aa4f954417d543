import { Injectable, type OnModuleInit } from '@nestjs/common';
import { addSeconds, differenceInSeconds } from 'date-fns';
import { DataSource, LessThan } from 'typeorm';
import { Clock } from '../common/clock.js';
import { ApiError } from '../common/errors/api-error.js';
import { hashWithKey } from '../common/tokens.js';
import { type Config, InjectConfig } from '../config/config.js';
import { RateLimitCounter } from '../database/entities/index.js';
import { queryPrepared } from '../database/query-prepared.js';
import { TaskWorker } from '../tasks/task-worker.js';
import { RATE_LIMITS, type RateLimitName } from './rate-limits.js';

/** Fixed-window counters in PostgreSQL, so that a limit holds across replicas. */
@Injectable()
export class RateLimitsService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly taskWorker: TaskWorker,
    @InjectConfig() private readonly config: Config,
  ) {}

  onModuleInit(): void {
    this.taskWorker.registerCronHandler('delete-expired-rate-limits', '10 * * * *', async () => {
      await this.dataSource.manager.delete(RateLimitCounter, { expiresAt: LessThan(this.clock.now()) });
    });
  }

  /** Counts one request by `subject`, and throws past the limit. Call it outside a transaction, so failures count too. */
  async countRequest(name: RateLimitName, subject: string): Promise<void> {
    const { maxCount, windowSeconds } = RATE_LIMITS[name];
    const now = this.clock.now();
    const [counter] = await queryPrepared<{ hitCount: number; expiresAt: Date }>(
      this.dataSource.manager,
      `INSERT INTO rate_limit_counters AS counter (key, hit_count, expires_at) VALUES ($1, 1, $3)
       ON CONFLICT (key) DO UPDATE SET
         hit_count = CASE WHEN counter.expires_at > $2 THEN counter.hit_count + 1 ELSE 1 END,
         expires_at = CASE WHEN counter.expires_at > $2 THEN counter.expires_at ELSE $3 END
       RETURNING hit_count AS "hitCount", expires_at AS "expiresAt"`,
      [hashWithKey(`${name}:${subject}`, this.config.SECRET_KEY), now, addSeconds(now, windowSeconds)],
    );
    if (counter.hitCount > maxCount) {
      throw new ApiError('rate_limited', `Rate limit "${name}" allows ${maxCount} requests in ${windowSeconds} s`, {
        retryAfterSeconds: differenceInSeconds(counter.expiresAt, now, { roundingMethod: 'ceil' }),
      });
    }
  }
}
