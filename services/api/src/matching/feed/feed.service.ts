import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { NotFoundError } from '../../common/errors/api-error.js';
import { createPage, decodeCursor, type PageQueryDto } from '../../common/pagination.js';
import { Company } from '../../database/entities/index.js';
import { queryPrepared } from '../../database/query-prepared.js';
import { JOB_SUMMARY_COLUMNS_SQL, type JobSummaryRow, toJobSummaryDto } from '../../jobs/job-rows.js';
import { IS_APPLIED_SQL, IS_SAVED_SQL } from '../candidate-job-sql.js';
import type { MatchDto, MatchedJobDto, MatchPageDto, MatchQueryDto, MatchSort } from '../dto/match.dto.js';
import type { SkillGapDto, SkillGapListDto } from '../dto/missing-skill.dto.js';
import { buildMatchCandidateSql } from '../match-candidate-sql.js';
import { MatchingService } from '../matching.service.js';
import type { JobTable } from '../scoring/job-analysis.js';
import type { MatchCandidate } from '../scoring/match-inputs.js';
import { getRankCursorKey, RANK_CURSOR_SCHEMA, rankRows } from '../scoring/row-ranking.js';
import { buildTrainingWeeksSql, findTrainingWeek, type SkillTrainingWeekRow } from '../training-weeks-sql.js';
import type { JobFilter, OpenJobIndex } from './open-job-index.js';
import { OpenJobsService } from './open-jobs.service.js';
import { rankMissingSkills, type SkillDemand } from './skill-gaps.js';

interface FeedInputs {
  candidateId: string;
  candidate: MatchCandidate;
  hiddenCompanyIds: string[];
  index: OpenJobIndex;
}

const SKILL_GAP_COUNT = 3;
const SKILL_GAP_MATCH_COUNT = 100;

@Injectable()
export class FeedService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly matchingService: MatchingService,
    private readonly openJobsService: OpenJobsService,
  ) {}

  async listMatches(candidateId: string, query: MatchQueryDto): Promise<MatchPageDto> {
    const inputs = await this.loadInputs(candidateId);
    if (inputs.candidate.skills.length === 0) return { items: [], nextCursor: null, totalCount: 0 };
    return this.getPage(inputs, { ...query, excludedCompanyIds: inputs.hiddenCompanyIds }, query.sort, query);
  }

  async listCompanyJobs(candidateId: string, companyId: string, query: PageQueryDto): Promise<MatchPageDto> {
    const company = await this.dataSource.manager.findOneBy(Company, { id: companyId });
    if (!company) throw new NotFoundError('Company', companyId);
    return this.getPage(await this.loadInputs(candidateId), { companyId: company.id }, 'match', query);
  }

  async listSkillGaps(candidateId: string): Promise<SkillGapListDto> {
    const { candidate, hiddenCompanyIds, index } = await this.loadInputs(candidateId);
    if (candidate.skills.length === 0) return { items: [] };
    const { rowScorer } = this.matchingService.createScorer(candidate, index.table);
    const rows = index.findRows({ excludedCompanyIds: hiddenCompanyIds });
    const bestMatches = rankRows(index.rows, rows, { scorer: rowScorer, count: SKILL_GAP_MATCH_COUNT });
    const gaps = rankMissingSkills(candidate.skills, bestMatches, index.table)
      .slice(0, SKILL_GAP_COUNT)
      .map((demand) => this.measureSkillGap(candidate, demand, index.table));

    const weeks = await queryPrepared<SkillTrainingWeekRow>(this.dataSource.manager, buildTrainingWeeksSql('$1'), [
      gaps.map((gap) => gap.name),
    ]);
    return { items: gaps.map((gap) => ({ ...gap, trainingWeek: findTrainingWeek(weeks, gap.name) })) };
  }

  private measureSkillGap(
    candidate: MatchCandidate,
    { name, jobs }: SkillDemand,
    table: JobTable,
  ): Omit<SkillGapDto, 'trainingWeek'> {
    const { rowScorer } = this.matchingService.createScorer(
      { ...candidate, skills: [...candidate.skills, name] },
      table,
    );
    const totalGain = jobs.reduce((total, job) => total + rowScorer.getScore(job.row) - job.score, 0);
    return { name, jobCount: jobs.length, scoreGain: Math.round(totalGain / jobs.length) };
  }

  private async loadInputs(candidateId: string): Promise<FeedInputs> {
    const [{ revision, candidate, hiddenCompanyIds }] = await queryPrepared<
      Pick<FeedInputs, 'candidate' | 'hiddenCompanyIds'> & { revision: number }
    >(
      this.dataSource.manager,
      `SELECT revision, ${buildMatchCandidateSql('$1')} AS candidate,
         ARRAY(SELECT company_id FROM hidden_companies WHERE candidate_id = $1) AS "hiddenCompanyIds"
       FROM job_revision_counter WHERE id = 1`,
      [candidateId],
    );
    return { candidateId, candidate, hiddenCompanyIds, index: await this.openJobsService.getIndex(revision) };
  }

  private async getPage(
    inputs: FeedInputs,
    filter: JobFilter,
    sort: MatchSort,
    { cursor, limit }: PageQueryDto,
  ): Promise<MatchPageDto> {
    const { candidateId, candidate, index } = inputs;
    const after = decodeCursor(cursor, RANK_CURSOR_SCHEMA);
    const scorer = this.matchingService.createScorer(candidate, index.table);
    const rows = index.findRows(filter);
    const rankedJobs = rankRows(index.rows, rows, {
      scorer: sort === 'match' ? scorer.rowScorer : undefined,
      count: limit + 1,
      after,
    });
    const { items, nextCursor } = createPage(rankedJobs, limit, getRankCursorKey);
    const matches = items.map(({ id, row }) => ({ jobId: id, ...scorer.getResult(row) }));
    return { items: await this.attachJobs(candidateId, matches), nextCursor, totalCount: rows.length };
  }

  /** Leaves out a job that closed after it was ranked. */
  private async attachJobs(candidateId: string, matches: (MatchDto & { jobId: string })[]): Promise<MatchedJobDto[]> {
    const rows = await queryPrepared<JobSummaryRow & { applied: boolean; saved: boolean }>(
      this.dataSource.manager,
      `SELECT ${JOB_SUMMARY_COLUMNS_SQL}, ${IS_APPLIED_SQL} AS applied, ${IS_SAVED_SQL} AS saved
       FROM jobs JOIN companies ON companies.id = jobs.company_id
       WHERE jobs.id = ANY($2) AND jobs.state = 'open'`,
      [candidateId, matches.map((match) => match.jobId)],
    );
    return matches.flatMap(({ jobId, score, reason }) => {
      const row = rows.find(({ id }) => id === jobId);
      return row ? { job: toJobSummaryDto(row), score, reason, applied: row.applied, saved: row.saved } : [];
    });
  }
}
