import { type CanActivate, createParamDecorator, type ExecutionContext, Injectable } from '@nestjs/common';
import { ThrottlerGuard, type ThrottlerLimitDetail } from '@nestjs/throttler';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../common/errors/api-error.js';
import { type LabClaims, LabTokens } from './lab-tokens.js';

interface LabRequest extends FastifyRequest {
  labClaims: LabClaims;
}

export const CurrentClaims = createParamDecorator(
  (_data: unknown, context: ExecutionContext): LabClaims => context.switchToHttp().getRequest<LabRequest>().labClaims,
);

@Injectable()
export class LabTokenGuard implements CanActivate {
  constructor(private readonly labTokens: LabTokens) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<LabRequest>();
    const claims = await this.labTokens.verifyToken(
      'access',
      request.headers.authorization?.replace(/^Bearer /, '') ?? '',
    );
    if (!claims) throw new ApiError('unauthenticated', 'The lab token is missing, invalid or expired');
    request.labClaims = claims;
    return true;
  }
}

@Injectable()
export class CandidateThrottlerGuard extends ThrottlerGuard {
  protected override async getTracker(request: LabRequest): Promise<string> {
    return request.labClaims.candidateId;
  }

  protected override async throwThrottlingException(
    _context: ExecutionContext,
    { limit, timeToBlockExpire }: ThrottlerLimitDetail,
  ): Promise<void> {
    throw new ApiError('rate_limited', `More than ${limit} runs in a minute`, { retryAfterSeconds: timeToBlockExpire });
  }
}
