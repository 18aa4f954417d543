/** Appends the names that `skills` lacks, ignoring letter case. */
export function mergeSkills(skills: string[], names: string[]): string[] {
  const allNames = [...skills, ...names];
  const keys = allNames.map((name) => name.toLowerCase());
  return allNames.filter((_name, index) => keys.indexOf(keys[index]) === index);
}
