const INITIALS_PATTERN = /^(\S\.)+$|^\S$/u;

/** Returns the name to greet a person by, skipping leading initials: "S. Karthik" gives "Karthik". */
export function getFirstName(fullName: string): string {
  return fullName.split(/\s+/).find((word) => word !== '' && !INITIALS_PATTERN.test(word)) ?? fullName;
}
