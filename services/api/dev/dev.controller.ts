import { Body, Controller, Get, HttpCode, Inject, Post } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { AuthService } from '../src/auth/auth.service.js';
import { RequestLoginLinkDto, type SessionDto } from '../src/auth/dto/auth.dto.js';
import { CurrentUser, Public, type SessionUser } from '../src/common/access.js';
import { Clock } from '../src/common/clock.js';
import { type Plan, PLANS } from '../src/common/enums.js';
import { EnumField, IntegerField } from '../src/common/validation/fields.js';
import { Entitlement } from '../src/database/entities/index.js';
import type { AdjustableClock } from './adjustable-clock.js';
import { TEST_LOGINS, type TestLogin } from './test-logins.js';

class AdvanceClockDto {
  @IntegerField({ min: 0, max: 365 * 24 * 60 * 60 })
  seconds: number;
}

class GrantPlanDto {
  @EnumField(PLANS, 'Plan')
  plan: Plan;
}

@Controller('dev')
export class DevController {
  constructor(
    private readonly authService: AuthService,
    private readonly dataSource: DataSource,
    @Inject(Clock) private readonly clock: AdjustableClock,
  ) {}

  @Get('logins')
  @Public()
  listTestLogins(): TestLogin[] {
    return TEST_LOGINS;
  }

  @Post('sessions')
  @Public()
  startSession(@Body() body: RequestLoginLinkDto): Promise<SessionDto> {
    return this.authService.startSession(body.email);
  }

  @Post('clock')
  @Public()
  @HttpCode(204)
  advanceClock(@Body() body: AdvanceClockDto): void {
    this.clock.advanceSeconds(body.seconds);
  }

  @Post('plan')
  @HttpCode(204)
  async grantPlan(@CurrentUser() user: SessionUser, @Body() { plan }: GrantPlanDto): Promise<void> {
    await this.dataSource.manager.insert(Entitlement, {
      userId: user.id,
      plan,
      source: 'dev',
      createdAt: this.clock.now(),
    });
  }
}
