import { expect, it } from 'vitest';
import { formatPublicName } from './display-name.js';

it.each([
  ['Ananya Rao', 'Ananya R.'],
  ['S. Karthik', 'Karthik S.'],
  ['Karthik S', 'Karthik S.'],
  ["Maria Anne D'Souza", 'Maria D.'],
  ['प्रिया', 'प्रिया'],
  ['प्रिया शर्मा', 'प्रिया श.'],
  ['', 'A graduate'],
])('shows "%s" as "%s"', (fullName, expectedName) => {
  expect(formatPublicName(fullName)).toBe(expectedName);
});
