import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { saveApplicantNote } from '@/api/generated/applicants';
import { saveApplicantNoteBodyNoteMax as MAX_NOTE_LENGTH } from '@/api/generated/limits/applicants';
import { createUserStore } from '@/api/user-storage';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { TextField } from '@/components/text-field';
import { updateCachedApplicant } from './queries';

/** Unsaved notes by application id. They outlive the screen, so moving to the next applicant loses nothing. */
const useNoteDrafts = createUserStore<Record<string, string | undefined>>('applicant-note-drafts', {});

export function PrivateNote({ applicationId, savedNote }: { applicationId: string; savedNote: string }): ReactElement {
  const note = useNoteDrafts((drafts) => drafts[applicationId]) ?? savedNote;
  const hasChanges = note.trim() !== savedNote;
  const savedHint = savedNote ? 'Saved. Only you can see this.' : 'Only you can see this.';
  const isTooLong = note.trim().length > MAX_NOTE_LENGTH;

  const save = useMutation({
    mutationFn: (text: string) => saveApplicantNote(applicationId, { note: text }),
    onSuccess(saved, sentText) {
      updateCachedApplicant(applicationId, saved);
      if (useNoteDrafts.getState()[applicationId] === sentText) useNoteDrafts.setState({ [applicationId]: undefined });
    },
    meta: { skipsInvalidation: true },
  });

  return (
    <Card>
      <TextField
        label="Private note"
        multiline
        placeholder="What to ask, or what stood out"
        hint={hasChanges ? 'Not saved yet. Kept on this phone.' : savedHint}
        error={isTooLong ? `Use at most ${MAX_NOTE_LENGTH} characters.` : undefined}
        characterLimit={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={(text) => useNoteDrafts.setState({ [applicationId]: text })}
      />
      {hasChanges && (
        <Button
          label="Save note"
          variant="secondary"
          size="medium"
          requiresNetwork
          disabled={isTooLong}
          loading={save.isPending}
          onPress={() => save.mutate(note)}
        />
      )}
    </Card>
  );
}
