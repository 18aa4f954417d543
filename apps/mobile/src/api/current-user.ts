import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import type { UserDto } from './generated/api.schemas';
import { getMe } from './generated/me';
import { useSessionStore } from './session-store';

export function getCurrentUserKey(userId: string | undefined): readonly unknown[] {
  return ['me', userId];
}

export function useCurrentUserQuery(): UseQueryResult<UserDto> {
  const userId = useSessionStore((state) => state.session?.userId);
  return useQuery({ queryKey: getCurrentUserKey(userId), queryFn: userId ? () => getMe() : skipToken });
}

export const CurrentUserContext = createContext<UserDto | undefined>(undefined);

/** Returns the signed-in user. Every screen after sign-in can call it, also offline. */
export function useCurrentUser(): UserDto {
  const user = useContext(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser was called while signed out');
  return user;
}
