import { extractSkills, findSkill } from '../../skills/skill-vocabulary.js';
import type { MatchJob } from './match-inputs.js';
import { getRolesOfSkills, getRolesOfText, limitSum, type RoleVector, sumRoleVectors } from './role-vocabulary.js';

export const Seniority = { entry: 0, unstated: 1, experienced: 2 } as const;

export interface JobAnalysis {
  primaryRole: number;
  /** Percentages; they sum to less than 100 when the job says little about its role. */
  primaryRoleShare: number;
  secondaryRole: number;
  secondaryRoleShare: number;
  /** The specific skills that the title names. */
  titleSkills: string[];
  seniority: number;
}

const ROLE_SOURCE_WEIGHTS = { title: 3, titleSkills: 1, skills: 2, description: 0.7 };
// A description states the role in its opening; the rest is mostly about the company and its benefits.
const DESCRIPTION_OPENING_LENGTH = 400;
const MIN_EXPERIENCED_YEARS = 3;

const ENTRY_TITLE_PATTERN = /\b(?:freshers?|interns?|internship|trainee|graduate|junior|jr|apprentice|entry.level)\b/i;
const ENTRY_DESCRIPTION_PATTERN = /\b(?:freshers?|fresh graduates?|entry.level)\b/i;
const SENIOR_TITLE_PATTERN = /\b(?:senior|sr|lead(?! gen)|principal|head|director|chief|vp|iii)\b/i;
const EXPERIENCE_PATTERN = /\b(\d{1,2}) ?(?:\+|(?:-|–|to) ?\d{1,2})? ?(?:years?|yrs?)(?: of)?(?: \w+)? experience/i;

function getSeniority({ title, description }: MatchJob): number {
  if (ENTRY_TITLE_PATTERN.test(title)) return Seniority.entry;
  if (SENIOR_TITLE_PATTERN.test(title)) return Seniority.experienced;
  if (ENTRY_DESCRIPTION_PATTERN.test(description)) return Seniority.entry;
  const requiredYears = Number(EXPERIENCE_PATTERN.exec(description)?.[1] ?? 0);
  return requiredYears >= MIN_EXPERIENCED_YEARS ? Seniority.experienced : Seniority.unstated;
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

export function analyzeJob(job: MatchJob): JobAnalysis {
  const titleSkills = extractSkills(job.title).filter((name) => !findSkill(name)?.generic);
  const votes = getRoleVotes(job, titleSkills);
  const [primaryRole, secondaryRole] = [...votes.keys()].sort((left, right) => votes[right] - votes[left]);
  // Squaring lets a clear leader take nearly the whole share.
  const [primaryShare, secondaryShare] = limitSum([votes[primaryRole] ** 2, votes[secondaryRole] ** 2]);
  return {
    primaryRole,
    primaryRoleShare: Math.round(100 * primaryShare),
    secondaryRole,
    secondaryRoleShare: Math.floor(100 * secondaryShare),
    titleSkills,
    seniority: getSeniority(job),
  };
}
