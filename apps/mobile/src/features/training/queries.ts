import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type {
  LabCompletionDto,
  LabSessionDto,
  TrainingPathDto,
  TrainingPathPageDto,
} from '@/api/generated/api.schemas';
import { completeLab, createLabSession, dropPath, enrollInPath, listTrainingPaths } from '@/api/generated/training';
import { queryClient } from '@/api/query-client';

const PATHS_KEY = ['training-paths'];

/** One query serves every training screen, so each path opens at once and offline. */
export function useTrainingPathsQuery(): UseQueryResult<TrainingPathDto[]> {
  return useQuery({ queryKey: PATHS_KEY, queryFn: () => listTrainingPaths(), select: (page) => page.items });
}

function cachePath(path: TrainingPathDto): void {
  queryClient.setQueryData<TrainingPathPageDto>(
    PATHS_KEY,
    (page) => page && { ...page, items: page.items.map((item) => (item.id === path.id ? path : item)) },
  );
}

export function useEnrollInPath(): UseMutationResult<TrainingPathDto, Error, string> {
  return useMutation({ mutationFn: (pathId) => enrollInPath(pathId), onSuccess: cachePath });
}

export function useDropPath(): UseMutationResult<TrainingPathDto, Error, string> {
  return useMutation({ mutationFn: (pathId) => dropPath(pathId), onSuccess: cachePath });
}

/** A new token reloads the lab page, so only a new `loadCount` fetches one. */
export function useLabSessionQuery(pathId: string, week: number, loadCount: number): UseQueryResult<LabSessionDto> {
  return useQuery({
    queryKey: ['lab-session', pathId, week, loadCount],
    queryFn: () => createLabSession(pathId, week),
    staleTime: 'static',
    gcTime: 0,
    meta: { isMemoryOnly: true, isSilent: true },
  });
}

export function useCompleteLab(pathId: string, week: number): UseMutationResult<LabCompletionDto, Error, string> {
  return useMutation({
    mutationFn: (completion) => completeLab(pathId, week, { completion }),
    onSuccess: ({ path }) => cachePath(path),
  });
}
