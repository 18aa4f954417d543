import { extractSkills, findSkill, SKILLS } from '../../skills/skill-vocabulary.js';
import { TermIndex } from '../../skills/term-index.js';
import { readVocabularyDirectory, readVocabularyFile } from '../../skills/vocabulary-files.js';
import type { SparseVector } from './sparse-matrix.js';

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
export type RoleVector = readonly number[];

const WEAK_TERM_WEIGHT = 0.35;

export const ROLES: readonly Role[] = readVocabularyDirectory<Role>('roles');
export const DEGREES: readonly Degree[] = readVocabularyFile<Degree>('degrees.json');

const ROLE_INDEXES = new Map(ROLES.map((role, roleIndex) => [role.id, roleIndex]));
const DEGREE_INDEX = new TermIndex(
  DEGREES.map(({ terms, roles }) => ({ terms, roles: toRoleVector(roles) })),
  ({ terms }) => terms,
);
const ROLE_TERM_INDEX = new TermIndex(
  [...collectRoleTerms()].map(([term, roles]) => ({ term, roles: toRoleVector(roles) })),
  ({ term }) => [term],
);
const ZERO_VECTOR = toRoleVector({});
// A skill that serves several roles says less about each of them.
const ROLES_BY_SKILL = new Map(
  SKILLS.map(({ name, roles = [] }) => [
    name,
    toRoleVector(Object.fromEntries(roles.map((roleId) => [roleId, 1 / Math.sqrt(roles.length)]))),
  ]),
);
const TRANSFERS = ROLES.flatMap((role, sourceIndex) =>
  Object.entries(role.transfersTo).map(([roleId, share]) => ({
    sourceIndex,
    targetIndex: getRoleIndex(roleId),
    share,
  })),
);

function collectRoleTerms(): Map<string, RoleWeights> {
  const weightsByTerm = new Map<string, RoleWeights>();
  for (const { id, terms, weakTerms = [] } of ROLES) {
    for (const term of [...terms, ...weakTerms]) {
      weightsByTerm.set(term, { ...weightsByTerm.get(term), [id]: terms.includes(term) ? 1 : WEAK_TERM_WEIGHT });
    }
  }
  return weightsByTerm;
}

function getRoleIndex(roleId: string): number {
  const roleIndex = ROLE_INDEXES.get(roleId);
  if (roleIndex === undefined) throw new Error(`The vocabulary has no role with id "${roleId}"`);
  return roleIndex;
}

function toRoleVector(weights: RoleWeights): RoleVector {
  const vector = ROLES.map(() => 0);
  for (const [roleId, weight] of Object.entries(weights)) vector[getRoleIndex(roleId)] = weight;
  return vector;
}

export function toSparseVector(vector: RoleVector): SparseVector {
  const strengths = new Map<string, number>();
  for (let roleIndex = 0; roleIndex < vector.length; roleIndex++) {
    if (vector[roleIndex] > 0) strengths.set(ROLES[roleIndex].id, vector[roleIndex]);
  }
  return strengths;
}

export function getMaxStrength(vector: RoleVector): number {
  let maxStrength = 0;
  for (const strength of vector) if (strength > maxStrength) maxStrength = strength;
  return maxStrength;
}

/** Returns the larger of the two strengths for each role. */
function mergeRoleVectors(first: RoleVector, second: RoleVector): RoleVector {
  return first.map((strength, roleIndex) => Math.max(strength, second[roleIndex]));
}

export function sumRoleVectors(weightedVectors: [weight: number, vector: RoleVector][]): RoleVector {
  const totals = [...ZERO_VECTOR];
  for (const [weight, vector] of weightedVectors) {
    for (let roleIndex = 0; roleIndex < totals.length; roleIndex++) totals[roleIndex] += weight * vector[roleIndex];
  }
  return totals;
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
  return sumRoleVectors([...entries].map(({ roles }) => [1, roles]));
}

/** Reads both the role terms and the `skills` of `text`. */
export function getRolesOfFreeText(text: string, skills: string[] = extractSkills(text)): RoleVector {
  return mergeRoleVectors(getRolesOfText(text), getRolesOfSkills(skills));
}

/** An unknown skill is read as free text. */
export function getRolesOfSkill(name: string): RoleVector {
  return ROLES_BY_SKILL.get(findSkill(name)?.name ?? name) ?? limitSum(getRolesOfFreeText(name));
}

export function getRolesOfSkills(names: string[]): RoleVector {
  return sumRoleVectors(names.map((name) => [1, getRolesOfSkill(name)]));
}

export function getRolesOfDegree(degree: string): RoleVector {
  const matches = DEGREE_INDEX.findMatches(degree.replaceAll('.', ' '));
  return matches.map((match) => match.entry.roles).reduce(mergeRoleVectors, ZERO_VECTOR);
}

/** Raises each role to the best fit that carries over from another role. */
export function addTransferredFit(vector: RoleVector): RoleVector {
  const result = [...vector];
  for (const { sourceIndex, targetIndex, share } of TRANSFERS) {
    result[targetIndex] = Math.max(result[targetIndex], share * vector[sourceIndex]);
  }
  return result;
}
