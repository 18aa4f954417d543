import { Global, Module } from '@nestjs/common';
import { RateLimitsService } from './rate-limits.service.js';
import { RequestLimiter } from './request-limiter.js';

@Global()
@Module({ providers: [RateLimitsService, RequestLimiter], exports: [RateLimitsService, RequestLimiter] })
export class RateLimitsModule {}
