import { useAdapters } from '@/adapters/adapters';
import { API_PREFIX } from '@/api/http-client';
import { openLink } from '@/lib/open-link';

export function useOpenLegalPage(): (page: 'terms' | 'privacy') => void {
  const { apiUrl } = useAdapters();
  return (page) => openLink(`${apiUrl}${API_PREFIX}/${page}`);
}
