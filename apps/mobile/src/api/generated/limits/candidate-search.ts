import zod from 'zod';

export const inviteCandidateBody = zod.object({
  candidateId: zod.string().uuid(),
});
