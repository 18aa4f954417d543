import { getInitials } from './get-initials';

it.each([
  ['Ananya Rao', 'AR'],
  ['  ananya  devi rao ', 'AR'],
  ['S. Karthik', 'SK'],
  ['S.Karthik', 'SK'],
  ["D'Souza", 'D'],
  ['प्रिया शर्मा', 'प'],
  ['<b>Asha</b>', 'B'],
  ['🙂', '?'],
])('gives %p the initials %p', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
