import { useState } from 'react';
import { useAdapters } from '@/adapters/adapters';
import type { FilePicker, PickedFile } from '@/adapters/file-picker';
import { PermissionDeniedError } from '@/lib/errors';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export interface FileChooser {
  chooseFile: () => Promise<void>;
  /** Why the last choice gave no file, in the user's words. */
  error?: string;
  isPermissionDenied: boolean;
}

interface FileChooserOptions {
  pickerMethod: keyof FilePicker;
  maxMegabytes: number;
  onChoose: (file: PickedFile) => void;
}

/** Opens a system picker, and refuses a file that is too large before any of it is sent. */
export function useFileChooser({ pickerMethod, maxMegabytes, onChoose }: FileChooserOptions): FileChooser {
  const { filePicker } = useAdapters();
  const [error, setError] = useState<string>();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  async function chooseFile(): Promise<void> {
    setError(undefined);
    setIsPermissionDenied(false);
    try {
      const file = await filePicker[pickerMethod]();
      if (!file) return;
      if ((file.size ?? 0) <= maxMegabytes * BYTES_PER_MEGABYTE) onChoose(file);
      else setError(`This file is larger than ${maxMegabytes} MB. Choose a smaller one.`);
    } catch (pickerError) {
      if (pickerError instanceof PermissionDeniedError) setIsPermissionDenied(true);
      else setError('Couldn’t open that file. Try again, or choose another.');
    }
  }

  return { chooseFile, error, isPermissionDenied };
}
