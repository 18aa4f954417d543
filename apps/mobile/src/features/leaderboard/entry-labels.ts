import type { LeaderboardEntryDto } from '@/api/generated/api.schemas';
import { formatCount } from '@/lib/format-number';

export function getEntryName({ name, isOwn }: LeaderboardEntryDto): string {
  return isOwn ? `${name} (you)` : name;
}

export function describeEntry(entry: LeaderboardEntryDto): string {
  return `Rank ${entry.rank}, ${getEntryName(entry)}, ${formatCount(entry.points, 'point')}${entry.highlighted ? ', Pro' : ''}`;
}
