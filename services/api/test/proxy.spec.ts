import { describe, expect, it, vi } from 'vitest';
import { RateLimitsService } from '../src/rate-limits/rate-limits.service.js';
import { generateEmail } from './factories/users.js';
import { useTestServer } from './support/test-server.js';

describe.each([
  ['0', '127.0.0.1'],
  ['1', '203.0.113.2'],
  ['2', '203.0.113.1'],
])('with TRUSTED_PROXY_COUNT=%s', (TRUSTED_PROXY_COUNT, expectedAddress) => {
  const server = useTestServer({ getEnvironment: () => ({ TRUSTED_PROXY_COUNT }) });

  it(`counts a forwarded request against ${expectedAddress}`, async () => {
    const countRequest = vi.spyOn(server.app.get(RateLimitsService), 'countRequest');

    await server
      .createClient()
      .post('/auth/link')
      .set('X-Forwarded-For', '203.0.113.1, 203.0.113.2')
      .send({ email: generateEmail() });

    expect(countRequest).toHaveBeenCalledWith('loginLinksPerAddress', expectedAddress);
  });
});
