import { getCityKeys } from '../../skills/city-vocabulary.js';
import { getImpliedSkills, getRelatedSkills } from '../../skills/skill-relations.js';
import { extractSkills, findSkill, getCanonicalName, getSkillKey } from '../../skills/skill-vocabulary.js';
import { type CandidateFacts, combineEvidence } from './candidate-facts.js';
import type { Features, FeatureTable } from './feature-table.js';
import {
  addTransferredFit,
  getMaxStrength,
  getRolesOfSkill,
  type RoleVector,
  sumRoleVectors,
  toSparseVector,
} from './role-vocabulary.js';
import type { SparseVector } from './sparse-matrix.js';

export interface CandidateAttributes {
  /** The strength in the strongest role, including what carries over from other roles. */
  topStrength: number;
  /** The largest role strength that the degree, bio, tests and labs give without any listed skill. */
  backgroundStrength: number;
  hasCity: boolean;
}

export type CandidateTable = FeatureTable<CandidateAttributes>;

// A claimed skill earns less than full credit, which leaves room for tests and labs.
const SKILL_CREDITS = { listed: 0.85, implied: 0.75, mentioned: 0.6, related: 0.4 };
const ROLE_EVIDENCE_WEIGHTS = { degree: 0.8, skills: 0.5, bio: 0.9, tracks: 0.8 };

/** An unknown skill stands for itself and for the known skills that it names: "Cloud (AWS, Azure)". */
function getListedSkills(skills: string[]): string[] {
  const unknownSkills = skills.filter((name) => !findSkill(name));
  return [...skills.map(getCanonicalName), ...unknownSkills.flatMap(extractSkills)];
}

function getSkillCredits({ candidate, bioSkills, trackResults }: CandidateFacts): SparseVector {
  const credits = new Map<string, number>();
  const raiseCredits = (names: string[], credit: number): void => {
    for (const name of names) {
      const key = getSkillKey(name);
      if (credit > (credits.get(key) ?? 0)) credits.set(key, credit);
    }
  };
  const listedSkills = getListedSkills(candidate.skills);
  raiseCredits(listedSkills, SKILL_CREDITS.listed);
  for (const name of listedSkills) {
    raiseCredits(getImpliedSkills(name), SKILL_CREDITS.implied);
    raiseCredits(getRelatedSkills(name), SKILL_CREDITS.related);
  }
  raiseCredits(bioSkills, SKILL_CREDITS.mentioned);
  for (const { skills, proof } of trackResults) {
    for (const key of skills.map(getSkillKey)) credits.set(key, combineEvidence(credits.get(key) ?? 0, proof));
  }
  return credits;
}

function getBackgroundRoles({ degreeRoles, bioRoles, trackResults }: CandidateFacts): RoleVector {
  const trackRoles = sumRoleVectors(trackResults.map(({ proof, skills }) => [proof, getRolesOfSkill(skills[0])]));
  return sumRoleVectors([
    [ROLE_EVIDENCE_WEIGHTS.degree, degreeRoles],
    [ROLE_EVIDENCE_WEIGHTS.bio, bioRoles],
    [ROLE_EVIDENCE_WEIGHTS.tracks, trackRoles],
  ]);
}

function computeFeatures(facts: CandidateFacts): Features<CandidateAttributes> {
  const backgroundRoles = getBackgroundRoles(facts);
  const roleStrengths = addTransferredFit(
    sumRoleVectors([
      [1, backgroundRoles],
      [ROLE_EVIDENCE_WEIGHTS.skills, facts.skillRoles],
    ]),
  );
  const getSkillStrength = (name: string): number =>
    ROLE_EVIDENCE_WEIGHTS.skills * getMaxStrength(getRolesOfSkill(name));
  return {
    skillKeys: [...facts.skillsByKey.keys()],
    cityKeys: getCityKeys(facts.candidate.city),
    roles: toSparseVector(roleStrengths),
    skillFit: getSkillCredits(facts),
    skillStrengths: new Map([...facts.skillsByKey].map(([key, name]) => [key, getSkillStrength(name)])),
    attributes: {
      topStrength: getMaxStrength(roleStrengths),
      backgroundStrength: getMaxStrength(backgroundRoles),
      hasCity: facts.candidate.city !== '',
    },
  };
}

/** If the analysis fails, the result keeps the skills and makes every fit NaN, so that the overlap is the score. */
export function analyzeCandidate(
  facts: CandidateFacts,
  onError?: (error: unknown) => void,
): Features<CandidateAttributes> {
  try {
    return computeFeatures(facts);
  } catch (error) {
    onError?.(error);
    return {
      skillKeys: [...facts.skillsByKey.keys()],
      cityKeys: [],
      roles: new Map(),
      skillFit: new Map(),
      skillStrengths: new Map(),
      attributes: { topStrength: NaN, backgroundStrength: NaN, hasCity: false },
    };
  }
}
