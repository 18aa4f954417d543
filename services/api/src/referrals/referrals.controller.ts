import { Controller, Get, Param, Query } from '@nestjs/common';
import { ApiOkResponse, ApiTags } from '@nestjs/swagger';
import { CurrentUser, Public, RequireRole, type SessionUser } from '../common/access.js';
import { HtmlResponse } from '../common/html/html-response.js';
import { PageQueryDto } from '../common/pagination.js';
import { normalizeCode } from '../common/tokens.js';
import { type Config, InjectConfig } from '../config/config.js';
import { ReferralPageDto, ReferralSummaryDto } from './dto/referral.dto.js';
import { renderInvitePage } from './invite-page.js';
import { ReferralListService } from './referral-list.service.js';

@ApiTags('referrals')
@Controller()
export class ReferralsController {
  constructor(
    private readonly referralListService: ReferralListService,
    @InjectConfig() private readonly config: Config,
  ) {}

  @Get('referrals')
  @RequireRole('candidate')
  @ApiOkResponse({ type: ReferralPageDto })
  listReferrals(@CurrentUser() user: SessionUser, @Query() query: PageQueryDto): Promise<ReferralPageDto> {
    return this.referralListService.listReferrals(user.id, query);
  }

  @Get('referrals/summary')
  @RequireRole('candidate')
  @ApiOkResponse({ type: ReferralSummaryDto })
  getReferralSummary(@CurrentUser() user: SessionUser): Promise<ReferralSummaryDto> {
    return this.referralListService.getSummary(user.id);
  }

  /** The target of a shared invite. WhatsApp makes only http(s) links tappable. */
  @Get('invite/:code')
  @Public()
  @HtmlResponse()
  getInvitePage(@Param('code') code: string): string {
    return renderInvitePage(normalizeCode(code), this.config);
  }
}
