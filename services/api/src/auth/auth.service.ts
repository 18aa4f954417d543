import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { ApiError, ValidationError } from '../common/errors/api-error.js';
import { RateLimitsService } from '../rate-limits/rate-limits.service.js';
import { UsersService } from '../users/users.service.js';
import type { SessionDto, VerifyLoginDto } from './dto/auth.dto.js';
import { LoginRequestsService } from './login-requests.service.js';
import { MeService } from './me.service.js';
import { SessionsService } from './sessions.service.js';

@Injectable()
export class AuthService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly loginRequestsService: LoginRequestsService,
    private readonly meService: MeService,
    private readonly rateLimitsService: RateLimitsService,
    private readonly sessionsService: SessionsService,
    private readonly usersService: UsersService,
  ) {}

  async requestLoginLink(email: string, clientAddress: string): Promise<void> {
    await this.rateLimitsService.countRequest('loginLinksPerAddress', clientAddress);
    await this.rateLimitsService.countRequest('loginLinksPerEmail', email);
    await this.loginRequestsService.createLoginRequest(email);
  }

  async verifyLogin({ token, email, code }: VerifyLoginDto, clientAddress: string): Promise<SessionDto> {
    await this.rateLimitsService.countRequest('loginAttemptsPerAddress', clientAddress);
    if (token) return this.startSession(await this.loginRequestsService.consumeToken(token));
    if (!email) throw new ValidationError({ token: 'Open the link in the email, or enter your email and its code.' });
    if (!code) throw new ValidationError({ code: 'Enter the code from the email.' });
    await this.loginRequestsService.consumeCode(email, code);
    return this.startSession(email);
  }

  /** Signs in the owner of `verifiedEmail`, creating the account on a first sign-in. */
  async startSession(verifiedEmail: string): Promise<SessionDto> {
    const { manager } = this.dataSource;
    const user = await this.usersService.findOrCreateUser(manager, verifiedEmail);
    if (user.suspendedAt) throw new ApiError('account_suspended', `User "${user.id}" is suspended`);
    const sessionToken = await this.sessionsService.createSession(manager, user.id);
    return { sessionToken, user: await this.meService.getUser(user.id) };
  }
}
