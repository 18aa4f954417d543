import { useMutation } from '@tanstack/react-query';
import { getSupportContact } from '@/api/generated/legal';
import { openLink } from '@/lib/open-link';

/** Returns the function that opens an email to support with the given subject. */
export function useContactSupport(): (subject: string) => void {
  return useMutation({
    async mutationFn(subject: string) {
      const { email } = await getSupportContact();
      openLink(`mailto:${email}?subject=${encodeURIComponent(subject)}`, `No mail app found. Write to ${email}.`);
    },
    meta: { skipsInvalidation: true },
  }).mutate;
}
