import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { type Access, ACCESS_METADATA_KEY, type SessionRequest } from '../common/access.js';
import { ApiError } from '../common/errors/api-error.js';
import { RequestLimiter } from '../rate-limits/request-limiter.js';
import { SessionsService } from './sessions.service.js';

@Injectable()
export class SessionGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly requestLimiter: RequestLimiter,
    private readonly sessionsService: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const access = this.reflector.getAllAndOverride<Access | undefined>(ACCESS_METADATA_KEY, [
      context.getHandler(),
      context.getClass(),
    ]);
    if (access === 'public') return true;

    const request = context.switchToHttp().getRequest<SessionRequest>();
    const sessionToken = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    const user = sessionToken && (await this.sessionsService.findSessionUser(sessionToken));
    if (!user) throw new ApiError('unauthenticated', 'The Authorization header holds no valid session token');
    this.requestLimiter.countRequest(user.id);
    if (access && user.role !== access) throw new ApiError('role_required', `This route requires role "${access}"`);

    request.sessionUser = user;
    return true;
  }
}
