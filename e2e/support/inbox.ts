import { expect } from '@playwright/test';
import type { Server } from './server';

export interface Email {
  to: { address: string }[];
  subject: string;
  text: string;
  html: string;
}

/** Waits for the `number`th email to `address`, counted from 1. */
export async function waitForEmail(server: Server, address: string, number = 1): Promise<Email> {
  let emails: Email[] = [];
  await expect
    .poll(async () => {
      const inbox = (await (await fetch(`${server.inboxUrl}/email`)).json()) as Email[];
      emails = inbox.filter(({ to }) => to.some((recipient) => recipient.address === address));
      return emails.length;
    })
    .toBeGreaterThanOrEqual(number);
  return emails[number - 1];
}

export function getEmailLink({ text }: Email): string {
  return text.match(/https?:\/\/\S+/)![0];
}

export function getEmailCode({ text }: Email): string {
  return text.match(/code[^:]*:\s*(\S+)/)![1];
}
