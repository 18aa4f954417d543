import { getImpliedSkills, getRelatedSkills } from '../../skills/skill-relations.js';
import { findSkill } from '../../skills/skill-vocabulary.js';
import type { CandidateAnalysis } from './candidate-analysis.js';
import type { Wording } from './fit-function.js';
import { Column, type JobTable } from './job-table.js';
import type { MatchCandidate } from './match-inputs.js';
import { ROLES } from './role-vocabulary.js';

interface EvidenceContext {
  candidate: MatchCandidate;
  analysis: CandidateAnalysis;
  jobs: JobTable;
  row: number;
  isInHomeCity: boolean;
}

const MIN_QUOTED_TEST_SCORE = 50;
const MIN_QUOTED_ROLE_SHARE = 50;
const MIN_QUOTED_ROLE_EVIDENCE = 0.55;

function getSpecificJobSkills({ jobs, row }: EvidenceContext): string[] {
  return jobs.skills.getKeys(row).flatMap((key) => {
    const skill = findSkill(key);
    return skill && !skill.generic ? [skill.name] : [];
  });
}

function findTrackEvidence({ analysis }: EvidenceContext, jobSkills: string[]): Wording | undefined {
  const usedSkills = new Set([...jobSkills, ...jobSkills.flatMap(getImpliedSkills)]);
  const results = analysis.trackResults
    .filter(({ skills }) => skills.some((name) => usedSkills.has(name)))
    .sort((left, right) => right.proof - left.proof);
  for (const { label, testScore, labCount } of results) {
    const testClause = `scored ${testScore} in ${label}`;
    const labClause = `finished ${labCount} ${label} ${labCount === 1 ? 'lab' : 'labs'}`;
    if (testScore >= MIN_QUOTED_TEST_SCORE) return { candidate: testClause, recruiter: testClause };
    if (labCount > 0) return { candidate: labClause, recruiter: labClause };
  }
  return undefined;
}

function findTransferEvidence({ candidate }: EvidenceContext, jobSkills: string[]): Wording | undefined {
  const ownSkills = candidate.skills.flatMap((name) => findSkill(name)?.name ?? []);
  const missingSkills = jobSkills.filter((name) => !ownSkills.includes(name));
  const relations = [
    { getSkills: getImpliedSkills, verb: 'involves' },
    { getSkills: getRelatedSkills, verb: 'is close to' },
  ];
  for (const { getSkills, verb } of relations) {
    for (const ownSkill of ownSkills) {
      const missingSkill = missingSkills.find((name) => getSkills(ownSkill).includes(name));
      if (!missingSkill) continue;
      const object = `${ownSkill}, which ${verb} ${missingSkill}`;
      return { candidate: `know ${object}`, recruiter: `knows ${object}` };
    }
  }
  return undefined;
}

function findRoleEvidence({ analysis, jobs, row }: EvidenceContext): Wording | undefined {
  if (jobs.getCell(row, Column.primaryRoleShare) < MIN_QUOTED_ROLE_SHARE) return undefined;
  const roleIndex = jobs.getCell(row, Column.primaryRole);
  const { degree, skills, bio } = analysis.roleEvidence;
  const source = [
    { evidence: degree, subject: 'degree suits' },
    { evidence: skills, subject: 'skills suit' },
    { evidence: bio, subject: 'bio points to' },
  ].find(({ evidence }) => evidence[roleIndex] >= MIN_QUOTED_ROLE_EVIDENCE);
  if (!source) return undefined;
  const clause = `${source.subject} ${ROLES[roleIndex].label} roles`;
  return { candidate: `your ${clause}`, recruiter: `their ${clause}` };
}

function findLocationEvidence({ isInHomeCity }: EvidenceContext): Wording | undefined {
  return isInHomeCity ? { candidate: 'the job is in your city', recruiter: 'the job is in their city' } : undefined;
}

export function findEvidence(context: EvidenceContext): Wording | undefined {
  const jobSkills = getSpecificJobSkills(context);
  return (
    findTrackEvidence(context, jobSkills) ??
    findTransferEvidence(context, jobSkills) ??
    findRoleEvidence(context) ??
    findLocationEvidence(context)
  );
}
