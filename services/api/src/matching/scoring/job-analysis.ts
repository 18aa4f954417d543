import { getCityKeys } from '../../skills/city-vocabulary.js';
import { extractSkills, findSkill, getSkillKey } from '../../skills/skill-vocabulary.js';
import type { Features, FeatureTable } from './feature-table.js';
import type { MatchJob } from './match-inputs.js';
import {
  getMaxStrength,
  getRolesOfSkills,
  getRolesOfText,
  limitSum,
  ROLES,
  type RoleVector,
  sumRoleVectors,
} from './role-vocabulary.js';
import type { SparseVector } from './sparse-matrix.js';

export type Seniority = 'entry' | 'unstated' | 'experienced';

export interface JobAttributes {
  readonly skillCount: number;
  readonly remote: boolean;
  readonly seniority: Seniority;
  /** The index in `ROLES` of the role that makes up at least half of the job, if one does. */
  readonly mainRole: number | undefined;
}

export type JobTable = FeatureTable<JobAttributes>;

const ROLE_SOURCE_WEIGHTS = { title: 3, titleSkills: 1, skills: 2, description: 0.7 };
// A description states the role in its opening; the rest is mostly about the company and its benefits.
const DESCRIPTION_OPENING_LENGTH = 400;
const MIN_MAIN_ROLE_SHARE = 0.5;
const MIN_EXPERIENCED_YEARS = 3;
const GENERIC_SKILL_WEIGHT = 0.15;

const ENTRY_TITLE_PATTERN = /\b(?:freshers?|interns?|internship|trainee|graduate|junior|jr|apprentice|entry.level)\b/i;
const ENTRY_DESCRIPTION_PATTERN = /\b(?:freshers?|fresh graduates?|entry.level)\b/i;
const SENIOR_TITLE_PATTERN = /\b(?:senior|sr|lead(?! gen)|principal|head|director|chief|vp|iii)\b/i;
const EXPERIENCE_PATTERN = /\b(\d{1,2}) ?(?:\+|(?:-|–|to) ?\d{1,2})? ?(?:years?|yrs?)(?: of)?(?: \w+)? experience/i;

const attributesByKey = new Map<string, JobAttributes>();

/** Jobs share a few thousand attribute objects at most, which stay in the processor's cache while all jobs are scored. */
function internAttributes(attributes: JobAttributes): JobAttributes {
  const key = Object.values(attributes).join();
  const interned = attributesByKey.get(key) ?? attributes;
  attributesByKey.set(key, interned);
  return interned;
}

function getSeniority({ title, description }: MatchJob): Seniority {
  if (ENTRY_TITLE_PATTERN.test(title)) return 'entry';
  if (SENIOR_TITLE_PATTERN.test(title)) return 'experienced';
  if (ENTRY_DESCRIPTION_PATTERN.test(description)) return 'entry';
  const requiredYears = Number(EXPERIENCE_PATTERN.exec(description)?.[1] ?? 0);
  return requiredYears >= MIN_EXPERIENCED_YEARS ? 'experienced' : 'unstated';
}

/** Each source has a fixed total vote, so that a long list of skills cannot outvote the title. */
function getRoleVotes(job: MatchJob, titleSkills: string[]): RoleVector {
  return sumRoleVectors([
    [ROLE_SOURCE_WEIGHTS.title, limitSum(getRolesOfText(job.title))],
    [ROLE_SOURCE_WEIGHTS.titleSkills, limitSum(getRolesOfSkills(titleSkills))],
    [ROLE_SOURCE_WEIGHTS.skills, limitSum(getRolesOfSkills(job.skills))],
    [ROLE_SOURCE_WEIGHTS.description, limitSum(getRolesOfText(job.description.slice(0, DESCRIPTION_OPENING_LENGTH)))],
  ]);
}

/** Returns the two leading roles. Their shares sum to less than 1 when the job says little about its role. */
function getLeadingRoles(votes: RoleVector): { roleIndex: number; share: number }[] {
  const first = votes.indexOf(getMaxStrength(votes));
  const otherVotes = votes.with(first, -1);
  const roleIndexes = [first, otherVotes.indexOf(getMaxStrength(otherVotes))];
  // Squaring lets a clear leader take nearly the whole share.
  const shares = limitSum(roleIndexes.map((roleIndex) => votes[roleIndex] ** 2));
  return roleIndexes.map((roleIndex, index) => ({ roleIndex, share: shares[index] }));
}

/** The skills that the title names count as much as the whole list. */
function getSkillShares(skillKeys: string[], titleSkillKeys: string[]): SparseVector {
  const weights = skillKeys.map((key) => (findSkill(key)?.generic ? GENERIC_SKILL_WEIGHT : 1));
  const totalWeight = weights.reduce((total, weight) => total + weight, 0);
  const titleShare = titleSkillKeys.length > 0 ? 0.5 : 0;
  // The divisor is at least 1, so that generic skills alone never cover a job.
  const shares = new Map(
    skillKeys.map((key, index) => [key, ((1 - titleShare) * weights[index]) / Math.max(1, totalWeight)]),
  );
  for (const key of titleSkillKeys) shares.set(key, (shares.get(key) ?? 0) + titleShare / titleSkillKeys.length);
  return shares;
}

export function analyzeJob(job: MatchJob): Features<JobAttributes> {
  const skillKeys = [...new Set(job.skills.map(getSkillKey))];
  const titleSkills = extractSkills(job.title).filter((name) => !findSkill(name)?.generic);
  const roles = getLeadingRoles(getRoleVotes(job, titleSkills));
  return {
    skillKeys,
    cityKeys: getCityKeys(job.location),
    roles: new Map(roles.map(({ roleIndex, share }) => [ROLES[roleIndex].id, share])),
    skillFit: getSkillShares(skillKeys, titleSkills.map(getSkillKey)),
    skillStrengths: new Map(skillKeys.map((key) => [key, 1])),
    attributes: internAttributes({
      skillCount: skillKeys.length,
      remote: job.remote,
      seniority: getSeniority(job),
      mainRole: roles[0].share >= MIN_MAIN_ROLE_SHARE ? roles[0].roleIndex : undefined,
    }),
  };
}
