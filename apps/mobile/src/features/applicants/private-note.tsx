import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { saveApplicantNote } from '@/api/generated/applicants';
import { saveApplicantNoteBodyNoteMax as MAX_NOTE_LENGTH } from '@/api/generated/limits/applicants';
import { createUserStore } from '@/api/user-storage';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import { updateCachedApplicant } from './queries';

/** Unsaved notes by application id. They outlive the screen, so moving to the next applicant loses nothing. */
const useNoteDraftStore = createUserStore<Record<string, string | undefined>>('applicant-note-drafts', {});

export function PrivateNote({ applicationId, savedNote }: { applicationId: string; savedNote: string }): ReactElement {
  const note = useNoteDraftStore((drafts) => drafts[applicationId]) ?? savedNote;
  const hasChanges = note.trim() !== savedNote;
  const savedHint = savedNote ? 'Saved. Only you can see this.' : 'Only you can see this.';
  const isTooLong = note.trim().length > MAX_NOTE_LENGTH;

  const save = useMutation({
    mutationFn: (text: string) => saveApplicantNote(applicationId, { note: text }),
    onSuccess(saved, sentText) {
      updateCachedApplicant(applicationId, saved);
      if (useNoteDraftStore.getState()[applicationId] === sentText)
        useNoteDraftStore.setState({ [applicationId]: undefined });
    },
    meta: { skipsInvalidation: true },
  });

  return (
    <Card gap="xs" style={{ paddingTop: spacing.xs }}>
      {/* Above the field, because the keyboard covers what is below it. */}
      <Row style={{ minHeight: MIN_TOUCH_SIZE }}>
        <Text variant="subheading" role="heading" flex>
          Private note
        </Text>
        {hasChanges && (
          <Button
            label="Save note"
            variant="secondary"
            size="small"
            requiresNetwork
            disabled={isTooLong}
            loading={save.isPending}
            onPress={() => save.mutate(note)}
          />
        )}
      </Row>
      <TextField
        hidesLabel
        label="Private note"
        multiline
        placeholder="What to ask, or what stood out"
        hint={hasChanges ? 'Not saved yet. Kept on this phone.' : savedHint}
        error={isTooLong ? `Use at most ${MAX_NOTE_LENGTH} characters.` : undefined}
        characterLimit={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={(text) => useNoteDraftStore.setState({ [applicationId]: text })}
      />
    </Card>
  );
}
