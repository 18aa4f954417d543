const ANONYMOUS_NAME = 'A graduate';
const INITIALS_PATTERN = /^(\p{L}\p{M}*\.)+$|^\p{L}$/u;
const graphemeSegmenter = new Intl.Segmenter();

function getInitial(word: string): string {
  // The segmenter is slow for a leaderboard of 100 names, and two ASCII letters are always two graphemes.
  if (/^[a-z]{2}/i.test(word)) return word[0];
  const [{ segment }] = graphemeSegmenter.segment(word);
  return segment;
}

/** Returns the name that other candidates see: "Ananya Rao" is "Ananya R.", and "S. Karthik" is "Karthik S.". */
export function formatPublicName(fullName: string): string {
  const words = fullName.split(/\s+/).filter(Boolean);
  if (words.length === 0) return ANONYMOUS_NAME;

  const firstNameIndex = Math.max(
    0,
    words.findIndex((word) => !INITIALS_PATTERN.test(word)),
  );
  const lastName = words.toSpliced(firstNameIndex, 1).at(-1);
  if (!lastName) return words[firstNameIndex];

  return `${words[firstNameIndex]} ${getInitial(lastName).toUpperCase()}.`;
}
