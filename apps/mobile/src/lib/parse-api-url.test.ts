import { parseApiUrl } from './parse-api-url';

it('drops a trailing slash', () => {
  expect(parseApiUrl('https://api.example.com/')).toBe('https://api.example.com');
});

it.each([undefined, '', 'http://api.example.com'])('refuses %p', (value) => {
  expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
});
