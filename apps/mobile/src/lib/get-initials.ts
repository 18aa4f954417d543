const FIRST_LETTER = /[\p{L}\p{N}]/u;
const LATIN_LETTERS = /^\p{Script=Latin}+$/u;

/** Returns at most two letters. Other scripts get one, because two of their letters read as a different word. */
export function getInitials(name: string): string {
  const letters = name.split(/[\s.]+/).flatMap((word) => word.match(FIRST_LETTER) ?? []);
  const [firstLetter = '?'] = letters;
  const pair = firstLetter + letters.at(-1);
  return (letters.length > 1 && LATIN_LETTERS.test(pair) ? pair : firstLetter).toUpperCase();
}
