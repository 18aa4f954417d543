import type { UserDto } from '@/api/generated/api.schemas';
import type { Stage } from './routes';

/** The server's record decides, so unfinished onboarding resumes on any launch and any device. */
export function getStage(user: UserDto | undefined): Stage {
  if (!user) return 'signedOut';
  if (user.role === null) return 'roleChoice';
  if (user.onboarded) return user.role;
  return user.role === 'candidate' ? 'profileSetup' : 'companySetup';
}
