import { tokenizeCode } from './tokenize-code';

function findTokens(code, track, kind) {
  return tokenizeCode(code, track)
    .flat()
    .filter((token) => token.kind === kind)
    .map(({ text }) => text);
}

it('keeps every character, including blank lines and an unclosed quote', () => {
  const code = 'if (paid) {\n\n  show("₹5 😀); // it\'s\n}';

  const lines = tokenizeCode(code, 'java').map((tokens) => tokens.map(({ text }) => text).join(''));

  expect(lines.join('\n')).toBe(code);
});

it('marks keywords and types', () => {
  expect(findTokens('List<Integer> ids = new ArrayList<>();', 'java', 'keyword')).toEqual([
    'List',
    'Integer',
    'new',
    'ArrayList',
  ]);
});

it.each([
  ['java', 'get("http://a"); // b', ['// b']],
  ['python', 'half = 7 // 2  # floor', ['# floor']],
  ['devops', 'echo $# # count', [' # count']],
])('finds only the real comment in %s', (track, code, expectedComments) => {
  expect(findTokens(code, track, 'comment')).toEqual(expectedComments);
});
