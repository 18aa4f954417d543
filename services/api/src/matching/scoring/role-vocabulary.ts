import { extractSkills, findSkill } from '../../skills/skill-vocabulary.js';
import { TermIndex } from '../../skills/term-index.js';
import { readVocabularyDirectory, readVocabularyFile } from '../../skills/vocabulary-files.js';

/** Weights from 0 to 1 by role id. */
type RoleWeights = Record<string, number>;

interface Role {
  id: string;
  /** Completes "… roles" in a match reason. */
  label: string;
  /** Words that name this role in a job title or a bio. */
  terms: string[];
  /** Words that only hint at this role, and may hint at others. */
  weakTerms?: string[];
  /** How much of a person's fit for this role carries over to other roles. */
  transfersTo: RoleWeights;
}

/** A qualification or specialisation, with the roles that its graduates enter. */
interface Degree {
  terms: string[];
  roles: RoleWeights;
}

/** The strength of the evidence for each role, in the order of `ROLES`. */
export type RoleVector = number[];

const WEAK_TERM_WEIGHT = 0.35;

export const ROLES: readonly Role[] = readVocabularyDirectory<Role>('roles');
export const DEGREES: readonly Degree[] = readVocabularyFile<Degree>('degrees.json');

const ROLE_INDEXES = new Map(ROLES.map((role, roleIndex) => [role.id, roleIndex]));
const DEGREE_INDEX = new TermIndex(DEGREES, (degree) => degree.terms);
const ROLE_TERM_INDEX = new TermIndex([...collectRoleTerms()], ([term]) => [term]);

function collectRoleTerms(): Map<string, RoleWeights> {
  const weightsByTerm = new Map<string, RoleWeights>();
  for (const { id, terms, weakTerms = [] } of ROLES) {
    for (const term of [...terms, ...weakTerms]) {
      weightsByTerm.set(term, { ...weightsByTerm.get(term), [id]: terms.includes(term) ? 1 : WEAK_TERM_WEIGHT });
    }
  }
  return weightsByTerm;
}

export function getRoleIndex(roleId: string): number {
  const roleIndex = ROLE_INDEXES.get(roleId);
  if (roleIndex === undefined) throw new Error(`The vocabulary has no role with id "${roleId}"`);
  return roleIndex;
}

function combineWeights(weightsList: RoleWeights[], combine: (total: number, weight: number) => number): RoleVector {
  const vector = ROLES.map(() => 0);
  for (const [roleId, weight] of weightsList.flatMap((weights) => Object.entries(weights))) {
    const roleIndex = getRoleIndex(roleId);
    vector[roleIndex] = combine(vector[roleIndex], weight);
  }
  return vector;
}

function sumWeights(weightsList: RoleWeights[]): RoleVector {
  return combineWeights(weightsList, (total, weight) => total + weight);
}

export function sumRoleVectors(weightedVectors: [weight: number, vector: RoleVector][]): RoleVector {
  return ROLES.map((_, roleIndex) =>
    weightedVectors.reduce((total, [weight, vector]) => total + weight * vector[roleIndex], 0),
  );
}

/** Scales `vector` down to a sum of at most 1. */
export function limitSum(vector: RoleVector): RoleVector {
  const divisor = Math.max(
    1,
    vector.reduce((total, value) => total + value),
  );
  return vector.map((value) => value / divisor);
}

/** Counts each distinct role term of `text` once. */
export function getRolesOfText(text: string): RoleVector {
  const entries = new Set(ROLE_TERM_INDEX.findMatches(text).map((match) => match.entry));
  return sumWeights([...entries].map(([, weights]) => weights));
}

/** Reads both the role terms and the skills of `text`. */
export function getRolesOfFreeText(text: string): RoleVector {
  const skillRoles = getRolesOfSkills(extractSkills(text));
  return getRolesOfText(text).map((weight, roleIndex) => Math.max(weight, skillRoles[roleIndex]));
}

/** A skill that serves several roles says less about each of them. An unknown skill is read as free text. */
export function getRolesOfSkill(name: string): RoleVector {
  const skill = findSkill(name);
  if (!skill) return limitSum(getRolesOfFreeText(name));
  const { roles = [] } = skill;
  return ROLES.map(({ id }) => (roles.includes(id) ? 1 / Math.sqrt(roles.length) : 0));
}

export function getRolesOfSkills(names: string[]): RoleVector {
  return sumRoleVectors(names.map((name) => [1, getRolesOfSkill(name)]));
}

export function getRolesOfDegree(degree: string): RoleVector {
  const matches = DEGREE_INDEX.findMatches(degree.replaceAll('.', ' '));
  return combineWeights(
    matches.map((match) => match.entry.roles),
    (total, weight) => Math.max(total, weight),
  );
}

/** Raises each role to the best fit that carries over from another role. */
export function addTransferredFit(vector: RoleVector): RoleVector {
  const result = [...vector];
  for (const [sourceIndex, role] of ROLES.entries()) {
    for (const [roleId, share] of Object.entries(role.transfersTo)) {
      const targetIndex = getRoleIndex(roleId);
      result[targetIndex] = Math.max(result[targetIndex], share * vector[sourceIndex]);
    }
  }
  return result;
}
