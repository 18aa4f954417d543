const ANONYMOUS_NAME = 'A graduate';
const INITIALS_PATTERN = /^(\p{L}\p{M}*\.)+$|^\p{L}$/u;
const graphemeSegmenter = new Intl.Segmenter();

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

  const [{ segment: initial }] = graphemeSegmenter.segment(lastName);
  return `${words[firstNameIndex]} ${initial.toUpperCase()}.`;
}
