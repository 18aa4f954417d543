import { getImpliedSkills, getRelatedSkills } from '../../skills/skill-relations.js';
import { findSkill } from '../../skills/skill-vocabulary.js';
import type { CandidateFacts } from './candidate-facts.js';
import { ROLES } from './role-vocabulary.js';

/** One statement in two wordings: to the candidate, and to a recruiter about the candidate. */
export interface Wording {
  candidate: string;
  recruiter: string;
}

interface JobFacts {
  skillKeys: string[];
  mainRole: number | undefined;
  isInHomeCity: boolean;
}

const MIN_QUOTED_TEST_SCORE = 50;
const MIN_QUOTED_ROLE_EVIDENCE = 0.55;
const SKILL_RELATIONS = [
  { getSkills: getImpliedSkills, verb: 'involves' },
  { getSkills: getRelatedSkills, verb: 'is close to' },
];
const ROLE_SOURCES = [
  { source: 'degreeRoles', subject: 'degree suits' },
  { source: 'skillRoles', subject: 'skills suit' },
  { source: 'bioRoles', subject: 'bio points to' },
] as const;

function getSpecificSkills(skillKeys: string[]): string[] {
  return skillKeys
    .map(findSkill)
    .filter((skill) => skill !== undefined)
    .filter((skill) => !skill.generic)
    .map((skill) => skill.name);
}

function findTrackEvidence({ trackResults }: CandidateFacts, jobSkills: string[]): Wording | undefined {
  for (const { label, skills, testScore, labCount } of trackResults) {
    const isProved = (name: string): boolean => skills.includes(name);
    if (!jobSkills.some((name) => isProved(name) || getImpliedSkills(name).some(isProved))) continue;
    const testClause = `scored ${testScore} in ${label}`;
    const labClause = `finished ${labCount} ${label} ${labCount === 1 ? 'lab' : 'labs'}`;
    if (testScore >= MIN_QUOTED_TEST_SCORE) return { candidate: testClause, recruiter: testClause };
    if (labCount > 0) return { candidate: labClause, recruiter: labClause };
  }
  return undefined;
}

function findTransferEvidence({ knownSkills }: CandidateFacts, jobSkills: string[]): Wording | undefined {
  const missingSkills = jobSkills.filter((name) => !knownSkills.includes(name));
  for (const { getSkills, verb } of SKILL_RELATIONS) {
    for (const ownSkill of knownSkills) {
      const missingSkill = missingSkills.find((name) => getSkills(ownSkill).includes(name));
      if (!missingSkill) continue;
      const object = `${ownSkill}, which ${verb} ${missingSkill}`;
      return { candidate: `know ${object}`, recruiter: `knows ${object}` };
    }
  }
  return undefined;
}

function findRoleEvidence(candidate: CandidateFacts, { mainRole }: JobFacts): Wording | undefined {
  if (mainRole === undefined) return undefined;
  const evidence = ROLE_SOURCES.find(({ source }) => candidate[source][mainRole] >= MIN_QUOTED_ROLE_EVIDENCE);
  if (!evidence) return undefined;
  const clause = `${evidence.subject} ${ROLES[mainRole].label} roles`;
  return { candidate: `your ${clause}`, recruiter: `their ${clause}` };
}

function findLocationEvidence({ isInHomeCity }: JobFacts): Wording | undefined {
  return isInHomeCity ? { candidate: 'the job is in your city', recruiter: 'the job is in their city' } : undefined;
}

/** Returns the strongest fact in the candidate's favour, as a clause that follows "and" or "but". */
export function findEvidence(candidate: CandidateFacts, job: JobFacts): Wording | undefined {
  const jobSkills = getSpecificSkills(job.skillKeys);
  return (
    findTrackEvidence(candidate, jobSkills) ??
    findTransferEvidence(candidate, jobSkills) ??
    findRoleEvidence(candidate, job) ??
    findLocationEvidence(job)
  );
}
