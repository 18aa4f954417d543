import { analyzeCandidate, type CandidateAnalysis } from './candidate-analysis.js';
import { findEvidence } from './fit-evidence.js';
import type { CandidateFit, Wording } from './fit-function.js';
import { Column, isGenericSkill, type JobTable } from './job-table.js';
import type { MatchCandidate } from './match-inputs.js';

const ROLE_WEIGHT = 0.8;
const SKILL_WEIGHT = 0.2;
const GENERIC_SKILL_WEIGHT = 0.15;
const OTHER_CITY_FACTOR = 0.9;
// Indexed by Seniority: entry, unstated, experienced.
const SENIORITY_FACTORS = [1, 0.97, 0.75];

/** The fit function: role fit and skill coverage, discounted for seniority and for another city. */
export class VocabularyFit implements CandidateFit {
  private readonly analysis: CandidateAnalysis;
  private readonly roleFits: Float64Array;
  private readonly weightedSkillCredits: Float64Array;
  private readonly homeLocations: Uint8Array;

  constructor(
    private readonly candidate: MatchCandidate,
    private readonly jobs: JobTable,
  ) {
    this.analysis = analyzeCandidate(candidate);
    this.roleFits = Float64Array.from(this.analysis.roleFits);
    this.homeLocations = jobs.markLocations(candidate.city);
    this.weightedSkillCredits = new Float64Array(jobs.skillIdCount);
    for (const [name, credit] of this.analysis.skillCredits) {
      const skillId = jobs.findSkillId(name);
      if (skillId === undefined) continue;
      this.weightedSkillCredits[skillId] = credit * (isGenericSkill(skillId) ? GENERIC_SKILL_WEIGHT : 1);
    }
  }

  getScore(row: number): number {
    const relevance = ROLE_WEIGHT * this.getRoleFit(row) + SKILL_WEIGHT * this.getSkillCoverage(row);
    const isReachable = this.jobs.getCell(row, Column.remote) === 1 || this.isInHomeCity(row);
    const seniorityFactor = SENIORITY_FACTORS[this.jobs.getCell(row, Column.seniority)];
    return 100 * relevance * seniorityFactor * (isReachable ? 1 : OTHER_CITY_FACTOR);
  }

  getEvidence(row: number): Wording | undefined {
    const { candidate, analysis, jobs } = this;
    return findEvidence({ candidate, analysis, jobs, row, isInHomeCity: this.isInHomeCity(row) });
  }

  private isInHomeCity(row: number): boolean {
    return this.homeLocations[this.jobs.getCell(row, Column.locationId)] === 1;
  }

  private getRoleFit(row: number): number {
    const { jobs, roleFits } = this;
    const primaryFit = jobs.getCell(row, Column.primaryRoleShare) * roleFits[jobs.getCell(row, Column.primaryRole)];
    const secondaryFit =
      jobs.getCell(row, Column.secondaryRoleShare) * roleFits[jobs.getCell(row, Column.secondaryRole)];
    return (primaryFit + secondaryFit) / 100;
  }

  private getSkillCoverage(row: number): number {
    const { jobs } = this;
    const genericCount = jobs.getCell(row, Column.genericSkillCount);
    const totalWeight = jobs.getCell(row, Column.skillCount) - (1 - GENERIC_SKILL_WEIGHT) * genericCount;
    // At least 1, so that a job with only generic skills is not fully covered by them.
    return jobs.sumSkillValues(row, this.weightedSkillCredits) / Math.max(1, totalWeight);
  }
}
