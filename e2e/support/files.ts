import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { ROOT_DIRECTORY } from './paths';

export const RESUME_PATH = join(ROOT_DIRECTORY, 'e2e/fixtures/resume.pdf');
export const LOGO_PATH = join(ROOT_DIRECTORY, 'apps/mobile/assets/icon.png');

/** Presses the button that opens a file picker, and picks `file`. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  file: string | { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  await fileChooser.setFiles(file);
}
