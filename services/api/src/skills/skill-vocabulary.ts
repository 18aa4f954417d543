import { collapseWhitespace, getTermKey, TermIndex, type TermMatch } from './term-index.js';
import { readVocabularyDirectory } from './vocabulary-files.js';

export interface Skill {
  name: string;
  aliases?: string[];
  /** Terms that are also ordinary words or letters; in a text they count only where they read as a skill. */
  ambiguousTerms?: string[];
  /** Skills that anyone with this skill also has. */
  implies?: string[];
  /** Skills that transfer in both directions. */
  related?: string[];
  /** Ids of the roles for which this skill is evidence. */
  roles?: string[];
  /** True for a skill that says little about a role, such as Communication. */
  generic?: boolean;
  /** True for a whole field, such as Software Development, which is too broad to recommend as a next skill. */
  broad?: boolean;
}

export const SUGGESTION_LIMIT = 8;
// A separator inside parentheses belongs to its skill: "Cloud (AWS, Azure)".
const LIST_SEPARATOR_PATTERN = /[,;](?![^()]*\))|[\r\n•]/;
const QUALIFIER_PATTERN = /^(?:good|excellent|strong|basic|knowledge of) | (?:skills?|basics|knowledge)$/gi;
const LIST_ITEM_START_PATTERN = /(?:^|[,;:|•·/(\n]|\b(?:and|or|in|with|using))[ \t]*\.?$/i;
const LIST_ITEM_END_PATTERN = /^[ \t]*(?:$|[,;|•·/()\r\n]|\.(?:\s|$)|(?:and|or)\b)/i;
// "Spring 2024", "React to incidents", "Excel in a team".
const ORDINARY_USE_PATTERN = /^\s+(?:\d{4}|to|in|at|of)\b/;
const CONTEXT_LENGTH = 12;

export const SKILLS: readonly Skill[] = readVocabularyDirectory<Skill>('skills');

/** Puts first the skills that the most others imply, so that "py" suggests Python before PySpark. */
function sortByDependentCount(skills: readonly Skill[]): Skill[] {
  const counts = new Map<string, number>();
  for (const name of skills.flatMap((skill) => skill.implies ?? [])) counts.set(name, (counts.get(name) ?? 0) + 1);
  const getCount = ({ name, broad }: Skill): number => (broad ? 0 : (counts.get(name) ?? 0));
  return skills.toSorted((first, second) => getCount(second) - getCount(first));
}

const SKILL_INDEX = new TermIndex(sortByDependentCount(SKILLS), (skill) => [skill.name, ...(skill.aliases ?? [])]);
// Stored skills are canonical, so most lookups need no parsing.
const KEYS_BY_NAME = new Map(SKILLS.map(({ name }) => [name, name.toLowerCase()]));
const SKILLS_BY_NAME_OR_KEY = new Map(
  SKILLS.flatMap((skill) => [
    [skill.name, skill],
    [skill.name.toLowerCase(), skill],
  ]),
);
const AMBIGUOUS_KEYS = new Set(SKILLS.flatMap((skill) => skill.ambiguousTerms ?? []).map(getTermKey));

export function findSkill(name: string): Skill | undefined {
  return (
    SKILLS_BY_NAME_OR_KEY.get(name) ??
    SKILL_INDEX.findEntry(name) ??
    SKILL_INDEX.findEntry(collapseWhitespace(name).replace(QUALIFIER_PATTERN, ''))
  );
}

/** An unknown skill stays as typed. */
export function getCanonicalName(name: string): string {
  return findSkill(name)?.name ?? collapseWhitespace(name);
}

/** Returns the key by which skills compare: the canonical name, or an unknown skill as typed, in lower case. */
export function getSkillKey(name: string): string {
  return KEYS_BY_NAME.get(name) ?? getCanonicalName(name).toLowerCase();
}

/** Splits pasted lists and returns canonical names without duplicates; an unknown skill stays as typed. */
export function canonicalizeSkills(inputs: string[]): string[] {
  const namesByKey = new Map<string, string>();
  for (const input of inputs.flatMap((list) => list.split(LIST_SEPARATOR_PATTERN))) {
    const key = getSkillKey(input);
    if (key !== '' && !namesByKey.has(key)) namesByKey.set(key, getCanonicalName(input));
  }
  return [...namesByKey.values()];
}

/** Divides `jobSkills` into those that the candidate has and those that they lack. */
export function partitionJobSkills(
  jobSkills: string[],
  candidateSkills: string[],
): { sharedSkills: string[]; missingSkills: string[] } {
  const candidateKeys = new Set(candidateSkills.map(getSkillKey));
  const isShared = (name: string): boolean => candidateKeys.has(getSkillKey(name));
  return { sharedSkills: jobSkills.filter(isShared), missingSkills: jobSkills.filter((name) => !isShared(name)) };
}

function isUsedAsSkill(text: string, { entry, key, start, end }: TermMatch<Skill>): boolean {
  if (!AMBIGUOUS_KEYS.has(key)) return true;
  const before = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
  const after = text.slice(end, end + CONTEXT_LENGTH);
  if (LIST_ITEM_START_PATTERN.test(before) && LIST_ITEM_END_PATTERN.test(after)) return true;
  const isWrittenAsName = key.length > 2 && text.slice(0, end).endsWith(entry.name);
  return isWrittenAsName && !ORDINARY_USE_PATTERN.test(after);
}

/** Returns the canonical names of the known skills that `text` mentions, in order of first mention. */
export function extractSkills(text: string): string[] {
  const matches = SKILL_INDEX.findMatches(text).filter((match) => isUsedAsSkill(text, match));
  return [...new Set(matches.map((match) => match.entry.name))];
}

export function suggestSkills(prefix: string): string[] {
  return SKILL_INDEX.suggestEntries(prefix, SUGGESTION_LIMIT).map((skill) => skill.name);
}
