import type { SizeBand } from '@/api/generated/api.schemas';

/** "11-50" → "11–50" */
export function formatSizeBand(sizeBand: SizeBand): string {
  return sizeBand.replace('-', '–');
}
