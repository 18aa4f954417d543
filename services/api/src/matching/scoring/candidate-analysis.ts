import type { Track } from '../../common/enums.js';
import { WEEKS_PER_PATH } from '../../rankings/rank-points.js';
import { getImpliedSkills, getRelatedSkills } from '../../skills/skill-relations.js';
import { extractSkills, findSkill, getSkillKey } from '../../skills/skill-vocabulary.js';
import { readVocabularyFile } from '../../skills/vocabulary-files.js';
import type { MatchCandidate } from './match-inputs.js';
import {
  addTransferredFit,
  getRolesOfDegree,
  getRolesOfFreeText,
  getRolesOfSkill,
  type RoleVector,
  sumRoleVectors,
} from './role-vocabulary.js';

interface TrackVocabulary {
  id: Track;
  label: string;
  /** The skills that the track's tests and labs prove; the first one names its roles. */
  skills: string[];
}

export interface TrackResult extends TrackVocabulary {
  testScore: number;
  labCount: number;
  /** From 0 to 1. */
  proof: number;
}

export interface CandidateAnalysis {
  /** From 0 to 1, by skill key. */
  skillCredits: Map<string, number>;
  /** The total evidence for each role, including what carries over from other roles. */
  roleStrengths: RoleVector;
  /** The largest role strength that the degree, bio, tests and labs give without any listed skill. */
  backgroundStrength: number;
  /** The most that each listed skill adds to a role's strength, by skill key. */
  skillStrengths: Map<string, number>;
  roleEvidence: { degree: RoleVector; skills: RoleVector; bio: RoleVector };
  trackResults: TrackResult[];
}

// A claimed skill earns less than full credit, which leaves room for tests and labs.
const SKILL_CREDITS = { listed: 0.85, implied: 0.75, mentioned: 0.6, related: 0.4 };
const ROLE_EVIDENCE_WEIGHTS = { degree: 0.8, skills: 0.5, bio: 0.9, tracks: 0.8 };
// Guessing among four options scores 25.
const CHANCE_TEST_SCORE = 25;

export const TRACK_VOCABULARY: readonly TrackVocabulary[] = readVocabularyFile<TrackVocabulary>('tracks.json');

/** Combines two independent pieces of evidence from 0 to 1; the result is at least as large as either. */
function combineEvidence(first: number, second: number): number {
  return 1 - (1 - first) * (1 - second);
}

function getTrackResults(candidate: MatchCandidate): TrackResult[] {
  return TRACK_VOCABULARY.map(({ id, label, skills }) => {
    const testScore = candidate.testScores[id] ?? 0;
    const labCount = candidate.labCounts[id] ?? 0;
    const testProof = Math.max(0, testScore - CHANCE_TEST_SCORE) / (100 - CHANCE_TEST_SCORE);
    return {
      id,
      label,
      skills,
      testScore,
      labCount,
      proof: combineEvidence(testProof, Math.min(1, labCount / WEEKS_PER_PATH)),
    };
  }).filter((result) => result.proof > 0);
}

function getSkillCredits(
  listedSkills: string[],
  bioSkills: string[],
  trackResults: TrackResult[],
): Map<string, number> {
  const credits = new Map<string, number>();
  const raiseCredits = (names: string[], credit: number): void => {
    for (const key of names.map(getSkillKey)) credits.set(key, Math.max(credits.get(key) ?? 0, credit));
  };
  raiseCredits(listedSkills, SKILL_CREDITS.listed);
  raiseCredits(listedSkills.flatMap(getImpliedSkills), SKILL_CREDITS.implied);
  raiseCredits(listedSkills.flatMap(getRelatedSkills), SKILL_CREDITS.related);
  raiseCredits(bioSkills, SKILL_CREDITS.mentioned);
  for (const { skills, proof } of trackResults) {
    for (const key of skills.map(getSkillKey)) credits.set(key, combineEvidence(credits.get(key) ?? 0, proof));
  }
  return credits;
}

/** An unknown skill stands for itself and for the known skills that it names: "Cloud (AWS, Azure)". */
function getListedSkills(skills: string[]): string[] {
  return [...new Set(skills.flatMap((name) => findSkill(name)?.name ?? [name, ...extractSkills(name)]))];
}

export function analyzeCandidate(candidate: MatchCandidate): CandidateAnalysis {
  const trackResults = getTrackResults(candidate);
  const bioSkills = extractSkills(candidate.bio);
  const rolesBySkillKey = new Map(candidate.skills.map((name) => [getSkillKey(name), getRolesOfSkill(name)]));
  const roleEvidence = {
    degree: getRolesOfDegree(candidate.degree),
    skills: sumRoleVectors([...rolesBySkillKey.values()].map((roles) => [1, roles])),
    bio: getRolesOfFreeText(candidate.bio, bioSkills),
  };
  const trackRoles = sumRoleVectors(trackResults.map(({ proof, skills }) => [proof, getRolesOfSkill(skills[0])]));
  const background = sumRoleVectors([
    [ROLE_EVIDENCE_WEIGHTS.degree, roleEvidence.degree],
    [ROLE_EVIDENCE_WEIGHTS.bio, roleEvidence.bio],
    [ROLE_EVIDENCE_WEIGHTS.tracks, trackRoles],
  ]);
  const total = sumRoleVectors([
    [1, background],
    [ROLE_EVIDENCE_WEIGHTS.skills, roleEvidence.skills],
  ]);
  return {
    skillCredits: getSkillCredits(getListedSkills(candidate.skills), bioSkills, trackResults),
    roleStrengths: addTransferredFit(total),
    backgroundStrength: Math.max(...background),
    skillStrengths: new Map(
      [...rolesBySkillKey].map(([key, roles]) => [key, ROLE_EVIDENCE_WEIGHTS.skills * Math.max(...roles)]),
    ),
    roleEvidence,
    trackResults,
  };
}
