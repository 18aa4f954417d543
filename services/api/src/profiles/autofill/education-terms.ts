function createWordPattern(alternatives: string[], flags: string): RegExp {
  return new RegExp(`(?<![\\p{L}.])(?:${alternatives.join('|')})(?!\\p{L})`, `u${flags}`);
}

const DEGREE_NAME_PATTERN = createWordPattern(
  [
    "(?:integrated )?(?:bachelor|master)(?:['’]?s)?(?: degree)?",
    'doctor of',
    'associate (?:of|degree)',
    '(?:post ?graduate |pg )?diploma',
    '(?:integrated )?[bm][. -]{0,2}(?:tech|sc|com|pharma?|pharmacy|arch|des|eng|voc|phil)\\.?',
    '[bm]\\. ?(?:e|a|s|ed)\\.?',
    'b\\.?(?:c\\.?a|b\\.?a|b\\.?m|m\\.?s|h\\.?m)\\.?',
    'm\\.?(?:c\\.?a|b\\.?a)\\.?',
    'pgdm|pgdca|mbbs|pharm\\.? ?d|ll\\.?[bm]|ph\\.? ?d\\.?',
  ],
  'i',
);
// In lower case these are ordinary words, and "MA" after a comma is a state.
const DEGREE_ACRONYM_PATTERN =
  /(?<![\p{L}.])(?:BE|BA|BS|BDS|BPT|GNM|ME(?= in| \()|MA(?= in| \()|MS(?= in| \(|$))(?!\p{L})/u;

export function matchDegree(text: string): RegExpExecArray | null {
  return DEGREE_NAME_PATTERN.exec(text) ?? DEGREE_ACRONYM_PATTERN.exec(text);
}

export const SCHOOL_LEVEL_PATTERN = createWordPattern(
  [
    '(?:class|std\\.?|standard|grade)[ :-]*(?:xii|x|12|10)(?:th)?(?![.\\d])',
    '(?:xii|x)(?: ?th)?(?= ?(?:$|[(,-]|std|standard|grade))',
    '(?:10|12) ?th|10 ?\\+ ?2|plus two',
    's\\.?s\\.?l?\\.?c|h\\.?s\\.?c|p\\.?u\\.?c|cbse|icse|isc',
    'secondary|intermediate|matriculation|high school|pre[- ]university',
  ],
  'i',
);

export const COLLEGE_PATTERN = createWordPattern(
  [
    'universit\\p{L}+|college|institut\\p{L}+|polytechnic|academy|vidyap[ie]+th(?:am)?|(?:maha|vishwa ?)vidyalaya?',
    'school of|business school|faculty of',
    'iit|nit|iiit|iim|iisc|iiser|bits|vit|mit|srm|kiit|nmims|jntu[ahk]?|ignou',
  ],
  'i',
);
export const SCHOOL_PATTERN = createWordPattern(
  ['school(?! of)(?<!business school)|vidyalaya|vidya mandir|convent|(?:junior|jr\\.?|pu|inter) college'],
  'i',
);

/** Names that many cities share, so that the city is part of the name. */
export const SHARED_COLLEGE_NAME_PATTERN =
  /^(?:indian|national|international|government|govt|birla|college of|[a-z]{3,5}$)/i;

const SUBJECT_WORDS = `accountancy accounting administration aeronautical aerospace agriculture ai analytics applications? applied
  architecture artificial arts automobile banking biology biomedical biotechnology botany business chemical chemistry civil commerce
  communications? computers? cs cse cyber data design ece economics eee electrical electronics? engg engineering english finance
  history hons honours hr human industrial information instrumentation insurance intelligence it journalism learning literature machine
  management marketing mathematics mechanical mechatronics microbiology ml nursing operations pharmacy physics political production
  psychology resources? sciences? security sociology software statistics systems taxation technology telecommunications? zoology`;
const SUBJECT_SOURCE = `(?:${SUBJECT_WORDS.split(/\s+/).join('|')})`;

/** Text made only of subject words, such as "Electronics and Communication". */
export const SUBJECT_PATTERN = new RegExp(
  `^${SUBJECT_SOURCE}(?:[ .(]+(?:(?:and|&) )?${SUBJECT_SOURCE}){0,6}[.)]*$`,
  'i',
);
