import { canonicalizeSkills, extractSkills, findSkill } from '../../skills/skill-vocabulary.js';
import { MAX_SKILL_LENGTH } from '../../skills/skills-field.js';
import { BULLET_PATTERN, groupRows, joinWrappedLines, type TextLine } from './text-lines.js';

const LABEL_PATTERN = /^[^:,]{0,40}(?::-?| [-–—] (?=.*,))/;
const ITEM_SEPARATOR_PATTERN = /[,;|•()]| \/ | [-–—] /;
const LIST_PATTERN = /[,;|•]/;
const SHORT_NAME_PATTERN = /^[\p{L}.][\p{L}\p{N}.+#/&-]+(?: [\p{L}\p{N}.+#/&-]+){0,2}$/u;
const CATEGORY_PATTERN =
  /^(?:[\w/&-]+ ){0,3}(?:languages?|technologies|frameworks?|libraries|tools|platforms|databases?|concepts|technical|others?|miscellaneous|ides?)$|^(?:(?:soft|hard|technical) skills|front-?end|back-?end|programming|software|operating systems?|web|cloud)$/i;
const NON_SKILL_PATTERN =
  /\b(?:basics?|beginner|intermediate|advanced|expert|proficient|familiar|fluent|native|good|excellent|years?|months?|etc|page|list|i|my|to|in|of|with|the|english|hindi|tamil|telugu|kannada|malayalam|marathi|bengali|gujarati|punjabi|urdu|odia)\b/i;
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

function parseItem(item: string, acceptsUnknown: boolean): string[] {
  if (CATEGORY_PATTERN.test(item) && !acceptsUnknown) return [];
  if (findSkill(item)) return [item];
  if (CATEGORY_PATTERN.test(item)) return [];
  const knownSkills = extractSkills(item);
  if (knownSkills.length > 0) return knownSkills;
  const isName = SHORT_NAME_PATTERN.test(item) && item.length <= MAX_SKILL_LENGTH && !NON_SKILL_PATTERN.test(item);
  return acceptsUnknown && isName ? [item] : [];
}

/** Returns the skills of a skills section. One outside the vocabulary counts only as an item of a list. */
export function findListedSkills(lines: TextLine[]): string[] {
  const lists = getLists(lines).map((list) => list.split(ITEM_SEPARATOR_PATTERN).map((item) => item.trim().replace(/^(?:and|&) |\.$/g, '')));
  const hasOneSkillPerLine = lists.filter((items) => items.length === 1).length > 0.8 * lists.length;
  return canonicalizeSkills(lists.flatMap((items) => items.flatMap((item) => parseItem(item, hasOneSkillPerLine || items.length > 1))));
}
