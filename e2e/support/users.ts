import { randomUUID } from 'node:crypto';
import type { Plan, Role, SessionDto, UserDto } from '../../apps/mobile/src/api/generated/api.schemas';
import { createApiClient, type ApiClient } from './api-client';
import type { Server } from './server';

export interface TestUser extends UserDto {
  token: string;
  api: ApiClient;
}

export interface UserOptions {
  email?: string;
  role?: Role;
  plan?: Plan;
  referralCode?: string;
}

export function generateEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs in, creating the account if `email` is new. The user has no profile or company yet. */
export async function createUser(
  server: Server,
  { email = generateEmail(), role, plan, referralCode }: UserOptions = {},
): Promise<TestUser> {
  const { sessionToken } = await createApiClient(server.origin).post<SessionDto>('/dev/sessions', { email });
  const api = createApiClient(server.origin, sessionToken);
  if (role) await api.put('/me/role', { role, referralCode });
  if (plan) await api.post('/dev/plan', { plan });
  return { ...(await api.get<UserDto>('/me')), token: sessionToken, api };
}
