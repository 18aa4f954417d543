import { Share } from 'react-native';

export interface TextSharer {
  /** Opens the system share sheet. */
  share: (message: string) => Promise<void>;
}

export const deviceTextSharer: TextSharer = {
  async share(message) {
    await Share.share({ message });
  },
};
