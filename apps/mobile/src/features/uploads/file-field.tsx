import { openSettings } from 'expo-linking';
import type { PropsWithChildren, ReactElement } from 'react';
import { Callout } from '@/components/callout';
import { Field } from '@/components/field';
import type { FileChooser } from './use-file-chooser';

interface FileFieldProps {
  label: string;
  chooser: FileChooser;
  /** The server's reason for refusing the file. */
  error?: string;
}

/** Shows, below a file's card, why the file could not be chosen or saved. */
export function FileField({ label, chooser, error, children }: PropsWithChildren<FileFieldProps>): ReactElement {
  return (
    <Field label={label} hidesLabel error={chooser.error ?? error}>
      {children}
      {chooser.isPermissionDenied && (
        <Callout
          icon="lock-closed-outline"
          tone="danger"
          title="Open your phone’s settings"
          message="Allow Firstrung to use your photos and files, then try again."
          onPress={() => void openSettings()}
        />
      )}
    </Field>
  );
}
