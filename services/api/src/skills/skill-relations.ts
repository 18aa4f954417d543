import { canonicalizeSkills, SKILLS, SUGGESTION_LIMIT } from './skill-vocabulary.js';

const MAX_SPECIALIZATION_COUNT = 2;

const DIRECTLY_IMPLIED = new Map(SKILLS.map((skill) => [skill.name, skill.implies ?? []]));
const IMPLIED = new Map(SKILLS.map((skill) => [skill.name, collectImpliedSkills(skill.name)]));
const RELATED = new Map(SKILLS.map((skill) => [skill.name, [...(skill.related ?? [])]]));
for (const skill of SKILLS) {
  for (const relatedName of skill.related ?? []) RELATED.get(relatedName)?.push(skill.name);
}

function collectImpliedSkills(name: string): string[] {
  const names = new Set(DIRECTLY_IMPLIED.get(name));
  // A Set's iterator also visits the items that are added during the iteration.
  for (const impliedName of names) {
    for (const nextName of DIRECTLY_IMPLIED.get(impliedName) ?? []) names.add(nextName);
  }
  return [...names];
}

/** Follows chains: Spring Boot implies Spring, and therefore Java. */
export function getImpliedSkills(canonicalName: string): string[] {
  return IMPLIED.get(canonicalName) ?? [];
}

export function getRelatedSkills(canonicalName: string): string[] {
  return RELATED.get(canonicalName) ?? [];
}

/** Returns skills that are often listed with `names`: related ones, and those that build on them. */
export function suggestRelatedSkills(names: string[]): string[] {
  const ownSkills = canonicalizeSkills(names);
  const linkedSkills = ownSkills.flatMap((name) => [
    ...SKILLS.filter((skill) => getImpliedSkills(skill.name).includes(name))
      .slice(0, MAX_SPECIALIZATION_COUNT)
      .map((skill) => skill.name),
    ...getRelatedSkills(name),
  ]);
  const getLinkCount = (name: string): number => linkedSkills.filter((linkedName) => linkedName === name).length;
  return [...new Set(linkedSkills)]
    .filter((name) => !ownSkills.includes(name))
    .sort((left, right) => getLinkCount(right) - getLinkCount(left))
    .slice(0, SUGGESTION_LIMIT);
}
