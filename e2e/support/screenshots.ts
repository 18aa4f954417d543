import { join } from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import { openApp, setOffline } from './app';
import { ROOT_DIRECTORY } from './paths';
import type { TestUser } from './users';

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'screenshots');
const RELAYOUT_DELAY_MS = 300;

const VARIANTS = [
  { name: 'light-390', colorScheme: 'light', width: 390, height: 844 },
  { name: 'dark-390', colorScheme: 'dark', width: 390, height: 844 },
  { name: 'light-360', colorScheme: 'light', width: 360, height: 640 },
  { name: 'dark-360', colorScheme: 'dark', width: 360, height: 640 },
] as const;

type Variant = Omit<(typeof VARIANTS)[number], 'height'> & { height: number };

async function applyVariant(page: Page, { colorScheme, width, height }: Variant): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(RELAYOUT_DELAY_MS);
}

/**
 * Saves the page as screenshots/<name>.<variant>.png in each variant that the VARIANT variable matches.
 * `height` replaces the variants' heights, to show a long screen whole.
 */
export async function capture(page: Page, name: string, { height }: { height?: number } = {}): Promise<void> {
  for (const variant of VARIANTS.filter((candidate) => new RegExp(process.env.VARIANT ?? '').test(candidate.name))) {
    await applyVariant(page, { ...variant, height: height ?? variant.height });
    await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${name}.${variant.name}.png`) });
  }
  await applyVariant(page, VARIANTS[0]);
}

interface ScreenStates {
  user: TestUser;
  path: string;
  /** The screen's main request, as a glob or a pattern. */
  requestUrl: string | RegExp;
  /** Visible once the screen has loaded. */
  loaded: Locator;
  empty?: { user: TestUser; path?: string; visible: Locator };
}

/** Captures a screen's loading, error, empty, offline and loaded states, and leaves it loaded. */
export async function captureStates(
  page: Page,
  name: string,
  { user, path, requestUrl, loaded, empty }: ScreenStates,
): Promise<void> {
  await page.route(requestUrl, () => undefined);
  await Promise.all([page.waitForRequest(requestUrl), openApp(page, user, path)]);
  // The request may have come from the previous page, and the app has no header until the user has loaded.
  await expect(page.getByRole('heading').first()).toBeVisible();
  await capture(page, `${name}-loading`);

  await page.route(requestUrl, (route) => route.fulfill({ status: 500, json: { code: 'internal_error' } }));
  await openApp(page, user, path);
  await expect(page.getByRole('button', { name: 'Try again' }).first()).toBeVisible();
  await capture(page, `${name}-error`);
  await page.unroute(requestUrl);

  if (empty) {
    await openApp(page, empty.user, empty.path ?? path);
    await expect(empty.visible).toBeVisible();
    await capture(page, `${name}-empty`);
  }

  await openApp(page, user, path);
  await expect(loaded).toBeVisible();
  await capture(page, `${name}-loaded`);

  const banner = page.getByRole('status').filter({ hasText: 'Offline' });
  await setOffline(page, true);
  await expect(banner).toBeVisible();
  await capture(page, `${name}-offline`);
  await setOffline(page, false);
  await expect(banner).toBeHidden();
}
