import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { PickedFile } from '@/adapters/file-picker';
import type { ProfileDto, ResumeSuggestionsDto } from '@/api/generated/api.schemas';
import { uploadResume } from '@/api/generated/profiles';
import { trackUploadProgress } from '@/api/http-client';
import { queryClient } from '@/api/query-client';
import { type FileChooser, useFileChooser } from '@/features/uploads/use-file-chooser';
import { getErrorMessage } from '@/lib/error-messages';
import { playHaptic } from '@/lib/haptics';
import { PROFILE_KEY } from '../queries';

export const MAX_RESUME_MEGABYTES = 5;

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
