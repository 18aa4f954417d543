import { keepPreviousData, useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import type { NameListDto } from '@/api/generated/api.schemas';
import { canonicalizeSkills, suggestCities, suggestRelatedSkills, suggestSkills } from '@/api/generated/skills';

const SUGGESTION_DELAY_MS = 150;
const SUGGESTION_REQUESTS = { skills: suggestSkills, cities: suggestCities };
// A field works without its suggestions, so their failure needs no message.
export const SUGGESTION_OPTIONS = { placeholderData: keepPreviousData, meta: { isMemoryOnly: true, isSilent: true } };

/** Returns canonical names for the typed `text`. */
export function useSuggestions(kind: keyof typeof SUGGESTION_REQUESTS, text: string): string[] {
  const [prefix] = useDebounce(text.trim(), SUGGESTION_DELAY_MS);
  const { data } = useQuery({
    ...SUGGESTION_OPTIONS,
    queryKey: ['suggestions', kind, prefix],
    queryFn: () => (prefix ? SUGGESTION_REQUESTS[kind]({ prefix }) : { items: [] }),
  });
  return text.trim() && data ? data.items : [];
}

/** Returns skills that are often listed with `skills`. */
export function useRelatedSkills(skills: string[]): string[] {
  const { data } = useQuery({
    ...SUGGESTION_OPTIONS,
    queryKey: ['suggestions', 'related', skills],
    queryFn: () => (skills.length > 0 ? suggestRelatedSkills({ skills }) : { items: [] }),
  });
  return (data?.items ?? []).filter((name) => !skills.includes(name));
}

export function useCanonicalizeSkills(
  onSuccess: (result: NameListDto, submittedSkills: string[]) => void,
): UseMutationResult<NameListDto, Error, string[]> {
  return useMutation({
    mutationFn: (skills: string[]) => canonicalizeSkills({ skills }),
    onSuccess,
    meta: { isSilent: true, skipsInvalidation: true },
  });
}
