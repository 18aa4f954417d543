import { canonicalizeSkills, extractSkills, findSkill } from '../../skills/skill-vocabulary.js';
import { MAX_SKILL_LENGTH } from '../../skills/skills-field.js';
import { BULLET_PATTERN, groupRows, joinWrappedLines, type TextLine } from './text-lines.js';

const LABEL_PATTERN = /^[^:,]{0,40}(?::-?| [-–—] (?=.*,))/;
const ITEM_SEPARATOR_PATTERN = /[,;|•()]| \/ | [-–—] /;
const LIST_PATTERN = /[,;|•]/;
const SHORT_NAME_PATTERN = /^[\p{L}.][\p{L}\p{N}.+#/&-]+(?: [\p{L}\p{N}.+#/&-]+){0,2}$/u;
const CATEGORY_PATTERN =
  /^(?:[\w/&-]+ ){0,3}(?:languages?|technologies|frameworks?|libraries|tools|platforms|databases?|concepts|technical|others?|miscellaneous|ides?)$|^(?:(?:soft|hard|technical) skills|front-?end|back-?end|programming|software|operating systems?|web|cloud)$/i;
const FILLER_WORD_PATTERN =
  /\b(?:basics?|beginner|intermediate|advanced|expert|proficient|familiar|fluent|native|good|excellent|years?|months?|etc|page|list|i|my|to|in|of|with|the)\b/i;
const SPOKEN_LANGUAGE_PATTERN =
  /^(?:english|hindi|tamil|telugu|kannada|malayalam|marathi|bengali|gujarati|punjabi|urdu|odia)(?:$| and )/i;
const LOWER_CASE_WORD_PATTERN = /(?<!\S)\p{Ll}+(?![\p{L}\p{N}.]*[\p{L}\p{N}])/gu;
const MAX_ITEM_WORD_COUNT = 5;
// Above this share of lines with one item, such lines are skills and not the titles of groups.
const MIN_SINGLE_ITEM_SHARE = 0.75;
const HOBBY_LABEL_PATTERN = /^(?:interests|hobbies)\b/i;

function isContinuation(text: string, nextText: string): boolean {
  const lastWord = text.split(' ').at(-1);
  const [firstItem] = nextText.split(ITEM_SEPARATOR_PATTERN);
  if (nextText.includes(':') || !text.includes(',')) return text.endsWith(' and');
  return text.endsWith(',') || /^\p{Ll}/u.test(nextText) || findSkill(`${lastWord} ${firstItem}`) !== undefined;
}

/** Returns the texts of the section without their labels: "Languages: C, Java" becomes "C, Java". */
function getLists(lines: TextLine[]): string[] {
  return groupRows(joinWrappedLines(lines, isContinuation))
    .map((row) => row.map((line) => line.text.replace(BULLET_PATTERN, '')))
    .filter(([firstText]) => !HOBBY_LABEL_PATTERN.test(firstText))
    .flatMap((texts) => {
      const isLabelled = texts.length > 1 && !LIST_PATTERN.test(texts[0]) && /^:|,/.test(texts[1]);
      return texts.slice(isLabelled ? 1 : 0);
    })
    .map((text) => text.replace(LABEL_PATTERN, '').trim());
}

/** Returns the known skills that prose writes as names: "Java" counts, and "research" does not. */
export function findNamedSkills(text: string): string[] {
  const capitalizedWords = text.replace(LOWER_CASE_WORD_PATTERN, ';');
  return extractSkills(capitalizedWords).filter((name) => !findSkill(name)?.generic);
}

function isProse(item: string): boolean {
  return item.split(' ').length > MAX_ITEM_WORD_COUNT;
}

function parseItem(item: string, isInList: boolean): string[] {
  if (SPOKEN_LANGUAGE_PATTERN.test(item)) return [];
  const isCategory = CATEGORY_PATTERN.test(item);
  if (findSkill(item)) return isInList || !isCategory ? [item] : [];
  if (isCategory) return [];

  const namedSkills = findNamedSkills(item);
  if (namedSkills.length > 0 || isProse(item)) return namedSkills;
  const isName = SHORT_NAME_PATTERN.test(item) && item.length <= MAX_SKILL_LENGTH && !FILLER_WORD_PATTERN.test(item);
  return isInList && isName ? [item] : extractSkills(item);
}

/** Returns the skills of a skills section. One outside the vocabulary counts only as an item of a list. */
export function findListedSkills(lines: TextLine[]): string[] {
  const lists = getLists(lines).map((list) =>
    list.split(ITEM_SEPARATOR_PATTERN).map((item) => item.trim().replace(/^(?:and|&) |\.$/g, '')),
  );
  const hasOneSkillPerLine = lists.filter((items) => items.length === 1).length > MIN_SINGLE_ITEM_SHARE * lists.length;
  return canonicalizeSkills(
    lists.flatMap((items) => {
      const isList = (hasOneSkillPerLine || items.length > 1) && !items.some(isProse);
      return items.flatMap((item) => parseItem(item, isList));
    }),
  );
}
