import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface DownloadedFile {
  name: string;
  mimeType: string;
  content: ArrayBuffer;
}

export interface FileViewer {
  /** Hands the file to the system, which offers to view, save or send it. */
  open: (file: DownloadedFile) => Promise<void>;
  /** Removes the copy that `open` left on the device. */
  clear: () => void;
}

// On Android, expo-file-system passes square brackets unescaped to java.net.URI, which rejects them.
const RESERVED_FILE_NAME_CHARACTERS = /[/\\:*?"<>|%#[\]]/g;

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

export const deviceFileViewer: FileViewer = {
  async open({ name, mimeType, content }) {
    deviceFileViewer.clear();
    const directory = getDownloadDirectory();
    directory.create();
    const file = new File(directory, name.replace(RESERVED_FILE_NAME_CHARACTERS, '_'));
    file.write(new Uint8Array(content));
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
  clear() {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
  },
};
