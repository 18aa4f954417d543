import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse, ApiTags } from '@nestjs/swagger';
import { CurrentUser, RequireRole, type SessionUser } from '../common/access.js';
import { PageQueryDto } from '../common/pagination.js';
import { UuidParam } from '../common/validation/params.js';
import { JobDetailDto } from './dto/job-detail.dto.js';
import { MatchPageDto, MatchQueryDto } from './dto/match.dto.js';
import { SkillGapListDto } from './dto/missing-skill.dto.js';
import { FeedService } from './feed/feed.service.js';
import { JobDetailService } from './job-detail.service.js';

@ApiTags('matching')
@Controller()
export class MatchingController {
  constructor(
    private readonly feedService: FeedService,
    private readonly jobDetailService: JobDetailService,
  ) {}

  @Get('matches')
  @RequireRole('candidate')
  @ApiOkResponse({ type: MatchPageDto })
  listMatches(@CurrentUser() user: SessionUser, @Query() query: MatchQueryDto): Promise<MatchPageDto> {
    return this.feedService.listMatches(user.id, query);
  }

  @Get('jobs/:id')
  @ApiOkResponse({ type: JobDetailDto })
  getJob(@CurrentUser() user: SessionUser, @UuidParam('id') jobId: string): Promise<JobDetailDto> {
    return this.jobDetailService.getJob(user, jobId);
  }

  @Get('companies/:id/jobs')
  @RequireRole('candidate')
  @ApiOkResponse({ type: MatchPageDto })
  listCompanyJobs(
    @CurrentUser() user: SessionUser,
    @UuidParam('id') companyId: string,
    @Query() query: PageQueryDto,
  ): Promise<MatchPageDto> {
    return this.feedService.listCompanyJobs(user.id, companyId, query);
  }

  @Get('me/skill-gaps')
  @RequireRole('candidate')
  @ApiOkResponse({ type: SkillGapListDto })
  listSkillGaps(@CurrentUser() user: SessionUser): Promise<SkillGapListDto> {
    return this.feedService.listSkillGaps(user.id);
  }
}
