import { openURL } from 'expo-linking';
import { Share } from 'react-native';

export interface TextSharer {
  /** Opens the system share sheet. */
  share: (message: string) => Promise<void>;
  /** Opens WhatsApp with the message, or the system share sheet if WhatsApp is not installed. */
  shareOnWhatsApp: (message: string) => Promise<void>;
}

async function openShareSheet(message: string): Promise<void> {
  await Share.share({ message });
}

export const deviceTextSharer: TextSharer = {
  share: openShareSheet,
  async shareOnWhatsApp(message) {
    // canOpenURL would need the scheme declared in both platforms' manifests.
    await openURL(`whatsapp://send?text=${encodeURIComponent(message)}`).catch(() => openShareSheet(message));
  },
};
