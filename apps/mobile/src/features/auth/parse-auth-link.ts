type AuthLink = { type: 'login'; token: string } | { type: 'invite'; code: string };

// The last path segment, because the base differs: firstrung://, exp://host/--/ or an https origin.
const LINK_PATTERN = /\/(auth|invite)\/?\?([^#]*)/;

export function parseAuthLink(url: string): AuthLink | null {
  const [, path, query] = url.match(LINK_PATTERN) ?? [];
  const parameters = new URLSearchParams(query);
  const token = parameters.get('token');
  const code = parameters.get('code');
  if (path === 'auth' && token) return { type: 'login', token };
  if (path === 'invite' && code) return { type: 'invite', code };
  return null;
}
