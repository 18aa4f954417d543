import { useSocketEvent } from '@/api/socket';
import { mergeStatusEvent } from './queries';

export function ApplicationEvents(): null {
  useSocketEvent('application:status', mergeStatusEvent);
  return null;
}
