import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse, ApiTags } from '@nestjs/swagger';
import { CurrentUser, RequireRole, type SessionUser } from '../common/access.js';
import { UuidParam } from '../common/validation/params.js';
import { QuotaDto } from '../plans/dto/quota.dto.js';
import { CandidateSearchService } from './candidate-search.service.js';
import { CandidateResultPageDto, CandidateSearchQueryDto, InviteCandidateDto } from './dto/candidate-search.dto.js';
import { InvitationsService } from './invitations.service.js';

@ApiTags('candidate-search')
@RequireRole('recruiter')
@Controller()
export class CandidateSearchController {
  constructor(
    private readonly candidateSearchService: CandidateSearchService,
    private readonly invitationsService: InvitationsService,
  ) {}

  @Get('candidates')
  @ApiOkResponse({ type: CandidateResultPageDto })
  searchCandidates(
    @CurrentUser() user: SessionUser,
    @Query() query: CandidateSearchQueryDto,
  ): Promise<CandidateResultPageDto> {
    return this.candidateSearchService.searchCandidates(user, query);
  }

  @Post('jobs/:id/invitations')
  @HttpCode(204)
  @ApiNoContentResponse()
  inviteCandidate(
    @CurrentUser() user: SessionUser,
    @UuidParam('id') id: string,
    @Body() body: InviteCandidateDto,
  ): Promise<void> {
    return this.invitationsService.inviteCandidate(user, id, body.candidateId);
  }

  @Get('me/invitation-quota')
  @ApiOkResponse({ type: QuotaDto })
  getInvitationQuota(@CurrentUser() user: SessionUser): Promise<QuotaDto> {
    return this.invitationsService.getQuota(user.id);
  }
}
