export type SectionKind = 'education' | 'skills' | 'work' | 'other';

const MAX_HEADING_LENGTH = 45;

// Each pattern is tested against a whole line in lower case, without digits or punctuation.
const HEADING_PATTERNS: [SectionKind, RegExp][] = [
  [
    'education',
    /^(?:education(?:al)?|academics?|scholastics?)(?: (?:quali\w+|background|details?|profile|records?|history|credentials|summary|(?:and )?(?:training|courses|certi\w+)))?$|^(?:professional )?quali\w+$/,
  ],
  [
    'skills',
    /^(?:\w+ (?:and )?){0,2}(?:skills?|skill ?sets?|competenc(?:y|ies)|proficienc(?:y|ies)|expertise)(?: summary| and \w+)?$|^(?:tech(?:nology|nical)? stack|(?:tools and )?technologies|(?:technical|computer) (?:knowledge|strengths))$/,
  ],
  [
    'work',
    /^(?:\w+ (?:and )?){0,2}(?:experiences?|projects?|internships?|employment)(?: history| details| work| undertaken| and \w+)?$|^work history$/,
  ],
  [
    'other',
    /^(?:\w+ ){0,2}(?:summary|objectives?|pro\w{0,2}les?|certi\w{0,2}cat\w+|achievements?|accomplishments|awards|honou?rs|activities|hobbies|interests?|publications|patents|references|declaration|strengths|courses|coursework|trainings?|workshops|volunteer\w*|extra ?curriculars?)(?: and \w+)?$|^(?:about(?: me)?|contacts?(?: \w+)?|personal (?:details|information)|languages known|positions? of responsibilit\w+|leadership and \w+|links)$/,
  ],
];

/** Returns the kind of section that `text` opens, if it is a common résumé heading. */
export function getHeadingKind(text: string): SectionKind | undefined {
  if (text.length > MAX_HEADING_LENGTH || /[,:]./.test(text.replace(/:-$/, ''))) return undefined;
  const words =
    text
      .toLowerCase()
      .replace(/[&/]/g, ' and ')
      .replaceAll('\0', '')
      .match(/[a-z]+/g) ?? [];
  return HEADING_PATTERNS.find(([, pattern]) => pattern.test(words.join(' ')))?.[0];
}
