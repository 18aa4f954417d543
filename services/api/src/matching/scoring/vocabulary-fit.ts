import { getCityKeys } from '../../skills/city-vocabulary.js';
import { findSkill } from '../../skills/skill-vocabulary.js';
import { analyzeCandidate, type CandidateAnalysis } from './candidate-analysis.js';
import { findEvidence } from './fit-evidence.js';
import type { CandidateFit, Wording } from './fit-function.js';
import { Column, type JobTable } from './job-table.js';
import type { MatchCandidate } from './match-inputs.js';

const ROLE_WEIGHT = 0.75;
const SKILL_WEIGHT = 0.25;
const GENERIC_SKILL_WEIGHT = 0.15;
// Less evidence than this does not make a role a full fit, even when it is the candidate's strongest.
const MIN_FULL_STRENGTH = 0.9;
const OTHER_CITY_FACTOR = 0.9;
// Indexed by Seniority: entry, unstated, experienced.
const SENIORITY_FACTORS = [1, 0.97, 0.75];

/** The fit function: role fit and skill fit, discounted for seniority and for another city. */
export class VocabularyFit implements CandidateFit {
  private readonly analysis: CandidateAnalysis;
  private readonly roleStrengths: Float64Array;
  private readonly topStrength: number;
  private readonly minFullStrength: number;
  private readonly otherCityFactor: number;
  private readonly skillStrengthsByRow: Float32Array;
  private readonly skillCreditsByRow: Float32Array;
  private readonly titleCreditsByRow: Float32Array;
  private readonly sharedCitiesByRow: Uint8ClampedArray;

  constructor(
    private readonly candidate: MatchCandidate,
    private readonly jobs: JobTable,
  ) {
    this.analysis = analyzeCandidate(candidate);
    const { roleStrengths, backgroundStrength, skillStrengths, skillCredits } = this.analysis;
    this.roleStrengths = Float64Array.from(roleStrengths);
    this.topStrength = Math.max(...roleStrengths);
    this.minFullStrength = Math.max(MIN_FULL_STRENGTH, backgroundStrength);
    this.otherCityFactor = candidate.city === '' ? 1 : OTHER_CITY_FACTOR;
    this.skillStrengthsByRow = jobs.skills.sumValues(skillStrengths);
    this.skillCreditsByRow = jobs.skills.sumValues(
      [...skillCredits].map(([key, credit]) => [key, findSkill(key)?.generic ? GENERIC_SKILL_WEIGHT * credit : credit]),
    );
    this.titleCreditsByRow = jobs.titleSkills.sumValues(skillCredits);
    this.sharedCitiesByRow = jobs.cities.countKeys(getCityKeys(candidate.city));
  }

  getScore(row: number): number {
    const relevance = ROLE_WEIGHT * this.getRoleFit(row) + SKILL_WEIGHT * this.getSkillFit(row);
    const seniorityFactor = SENIORITY_FACTORS[this.jobs.getCell(row, Column.seniority)];
    const isReachable = this.jobs.getCell(row, Column.remote) + this.sharedCitiesByRow[row] > 0;
    return 100 * relevance * seniorityFactor * (isReachable ? 1 : this.otherCityFactor);
  }

  getEvidence(row: number): Wording | undefined {
    const { candidate, analysis, jobs } = this;
    return findEvidence({ candidate, analysis, jobs, row, isInHomeCity: this.sharedCitiesByRow[row] > 0 });
  }

  /** Compares the job's role with the candidate's strongest role, so that every candidate gets the whole range. */
  private getRoleFit(row: number): number {
    const { jobs, roleStrengths } = this;
    const primary = jobs.getCell(row, Column.primaryRoleShare) * roleStrengths[jobs.getCell(row, Column.primaryRole)];
    const secondary =
      jobs.getCell(row, Column.secondaryRoleShare) * roleStrengths[jobs.getCell(row, Column.secondaryRole)];
    // The job's own skills are left out of the comparison; otherwise gaining one of them could strengthen another
    // role and lower this score.
    const fullStrength = Math.max(this.minFullStrength, this.topStrength - this.skillStrengthsByRow[row]);
    const ratio = Math.min(1, (primary + secondary) / (100 * fullStrength));
    return ratio * ratio;
  }

  /** The skills that the title names count as much as the whole list. */
  private getSkillFit(row: number): number {
    const { jobs } = this;
    const genericCount = jobs.getCell(row, Column.genericSkillCount);
    const totalWeight = jobs.getCell(row, Column.skillCount) - (1 - GENERIC_SKILL_WEIGHT) * genericCount;
    // At least 1, so that generic skills alone never cover a job.
    const coverage = this.skillCreditsByRow[row] / Math.max(1, totalWeight);
    const titleSkillCount = jobs.getCell(row, Column.titleSkillCount);
    return titleSkillCount === 0 ? coverage : (coverage + this.titleCreditsByRow[row] / titleSkillCount) / 2;
  }
}
