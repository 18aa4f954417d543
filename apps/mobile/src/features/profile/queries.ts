import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { PickedFile } from '@/adapters/file-picker';
import type { ProfileDto, ResumeSuggestionsDto } from '@/api/generated/api.schemas';
import { getProfile, uploadResume } from '@/api/generated/profiles';
import { trackUploadProgress } from '@/api/http-client';
import { queryClient } from '@/api/query-client';
import { type FileChooser, useFileChooser } from '@/features/uploads/use-file-chooser';
import { getErrorMessage } from '@/lib/error-messages';
import { playHaptic } from '@/lib/haptics';

export const PROFILE_KEY = ['profile'];
export const MAX_RESUME_MEGABYTES = 5;

export function useProfileQuery(): UseQueryResult<ProfileDto> {
  return useQuery({ queryKey: PROFILE_KEY, queryFn: () => getProfile() });
}

export interface ResumeUpload {
  chooser: FileChooser;
  /** Set while a file is being sent or read. */
  pending?: { fileName: string; sentFraction: number };
  error?: string;
}

export function useResumeUpload(onSuggestions: (suggestions: ResumeSuggestionsDto) => void): ResumeUpload {
  const [sentFraction, setSentFraction] = useState(0);
  const upload = useMutation({
    mutationFn: (file: PickedFile) => uploadResume({ file: file.part }, trackUploadProgress(setSentFraction)),
    onMutate: () => setSentFraction(0),
    onSuccess({ suggestions, ...resume }) {
      playHaptic('success');
      queryClient.setQueryData<ProfileDto>(PROFILE_KEY, (profile) => profile && { ...profile, resume });
      onSuggestions(suggestions);
    },
    meta: { showsRejections: true },
  });
  const chooser = useFileChooser({
    pickerMethod: 'pickPdf',
    maxMegabytes: MAX_RESUME_MEGABYTES,
    onChoose: upload.mutate,
  });

  return {
    chooser,
    pending: upload.isPending ? { fileName: upload.variables.name, sentFraction } : undefined,
    error: upload.error ? getErrorMessage(upload.error) : undefined,
  };
}
