import { z } from 'zod';
import { NotificationType } from '@/api/generated/api.schemas';

/** `blocked` means that only the system settings can grant it. */
export type PushPermission = 'granted' | 'requestable' | 'blocked';

export const PUSH_DATA_SCHEMA = z.object({
  id: z.string(),
  type: z.nativeEnum(NotificationType),
  applicationId: z.string().nullable(),
  jobId: z.string().nullable(),
});

/** Identifies an inbox item and the screen that it opens. */
export type PushData = z.infer<typeof PUSH_DATA_SCHEMA>;

export interface PushMessage {
  title: string;
  body: string;
  data: PushData;
}

export interface Push {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** Returns null in a build without the platform's push credentials. */
  getToken: () => Promise<string | null>;
  /** Reports pushes that arrive in the foreground. Returns the function that unsubscribes. */
  onMessage: (listener: (message: PushMessage) => void) => () => void;
  /** Reports each tapped push once, including the one that launched the app. Returns the function that unsubscribes. */
  onOpen: (listener: (data: PushData) => void) => () => void;
  /** Removes the delivered pushes and gives up the token. */
  clear: () => Promise<void>;
}
