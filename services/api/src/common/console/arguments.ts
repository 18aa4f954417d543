import { isUUID } from 'class-validator';

export function parseInteger(name: string, text: string, min: number, max: number): number {
  const value = /^\d+$/.test(text) ? Number(text) : NaN;
  if (value >= min && value <= max) return value;
  throw new Error(`${name} must be a whole number from ${min} to ${max}, received "${text}"`);
}

export function parseChoice<Choice extends string>(name: string, text: string, choices: readonly Choice[]): Choice {
  const choice = choices.find((value) => value === text.toLowerCase());
  if (choice) return choice;
  throw new Error(`${name} must be one of ${choices.join(', ')}, received "${text}"`);
}

export function parseUuid(name: string, text: string): string {
  if (isUUID(text)) return text;
  throw new Error(`${name} must be a UUID, received "${text}"`);
}
