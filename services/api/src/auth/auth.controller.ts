import { Body, Controller, Delete, Get, Header, HttpCode, Ip, Post, Query } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse, ApiTags } from '@nestjs/swagger';
import { CurrentUser, Public, type SessionUser } from '../common/access.js';
import { HtmlResponse } from '../common/html/html-response.js';
import { type Config, InjectConfig } from '../config/config.js';
import { AuthService } from './auth.service.js';
import { RequestLoginLinkDto, SessionDto, VerifyLoginDto } from './dto/auth.dto.js';
import { renderLoginPage } from './login-messages.js';
import { SessionsService } from './sessions.service.js';

@ApiTags('auth')
@Controller('auth')
export class AuthController {
  constructor(
    private readonly authService: AuthService,
    private readonly sessionsService: SessionsService,
    @InjectConfig() private readonly config: Config,
  ) {}

  @Post('link')
  @Public()
  @HttpCode(204)
  @ApiNoContentResponse()
  requestLoginLink(@Body() body: RequestLoginLinkDto, @Ip() clientAddress: string): Promise<void> {
    return this.authService.requestLoginLink(body.email, clientAddress);
  }

  /** The target of the emailed link. It never consumes the token, because mail scanners open links. */
  @Get('open')
  @Public()
  @Header('Cache-Control', 'no-store')
  @HtmlResponse()
  getLoginPage(@Query('token') token: string = ''): string {
    return renderLoginPage(`${this.config.APP_URL}auth?${new URLSearchParams({ token }).toString()}`);
  }

  @Post('verify')
  @Public()
  @HttpCode(200)
  @ApiOkResponse({ type: SessionDto })
  verifyLogin(@Body() body: VerifyLoginDto, @Ip() clientAddress: string): Promise<SessionDto> {
    return this.authService.verifyLogin(body, clientAddress);
  }

  @Delete('session')
  @HttpCode(204)
  @ApiNoContentResponse()
  revokeSession(@CurrentUser() user: SessionUser): Promise<void> {
    return this.sessionsService.revokeSession(user.sessionId);
  }
}
