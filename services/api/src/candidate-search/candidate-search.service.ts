import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { SessionUser } from '../common/access.js';
import { findOwnJob } from '../jobs/own-job-queries.js';
import { assertWithinPlanLimit } from '../plans/plan-limits.js';
import { RateLimitsService } from '../rate-limits/rate-limits.service.js';
import type { CandidateResultPageDto, CandidateSearchQueryDto } from './dto/candidate-search.dto.js';
import { MatchSearchService } from './match-search.service.js';
import { RankSearchService } from './rank-search.service.js';

@Injectable()
export class CandidateSearchService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly matchSearchService: MatchSearchService,
    private readonly rankSearchService: RankSearchService,
    private readonly rateLimitsService: RateLimitsService,
  ) {}

  async searchCandidates(recruiter: SessionUser, query: CandidateSearchQueryDto): Promise<CandidateResultPageDto> {
    assertWithinPlanLimit('candidateSearch', recruiter.plan, 0);
    if (!query.jobId) return this.rankSearchService.searchCandidates(recruiter.id, query);

    await this.rateLimitsService.countRequest('matchSearchesPerRecruiter', recruiter.id);
    const job = await findOwnJob(this.dataSource.manager, recruiter.id, query.jobId);
    return this.matchSearchService.searchCandidates(recruiter.id, job, query);
  }
}
