import { parseAuthLink } from './parse-auth-link';

it.each([
  ['firstrung://auth?token=a-b_c', { type: 'login', token: 'a-b_c' }],
  ['exp://192.168.1.5:8081/--/auth?token=abc', { type: 'login', token: 'abc' }],
  ['https://app.example.com/auth?utm_source=mail&token=abc#top', { type: 'login', token: 'abc' }],
  ['firstrung://invite?code=ANYA7K2Q', { type: 'invite', code: 'ANYA7K2Q' }],
  ['firstrung://auth?token=', null],
  ['firstrung://jobs/1?token=abc', null],
])('parses %s', (url, expected) => {
  expect(parseAuthLink(url)).toEqual(expected);
});
