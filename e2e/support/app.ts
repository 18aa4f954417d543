import type { Page } from '@playwright/test';
import type { TestUser } from './users';

/** Cold-starts the app at a deep-link path, signed in as `user` with an empty cache. `page.reload()` is a warm start. */
export async function openApp(page: Page, user: TestUser | null, path = '/'): Promise<void> {
  // Storage belongs to an origin, so a page of the API's origin has to be open to write it.
  await page.goto('/api/v1/health');
  await page.evaluate(
    (session) => {
      localStorage.clear();
      if (session) localStorage.setItem('session', JSON.stringify(session));
    },
    user && { token: user.token, userId: user.id },
  );
  await page.goto(path);
}

/** Switches airplane mode on or off. The page cannot reload while it is on. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  await page.context().setOffline(isOffline);
}

/** Makes every later API request and socket fail while the device keeps its network. The page can still reload. */
export async function blockApi(page: Page): Promise<void> {
  await page.route('**/api/v1/**', (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
}

/** Waits until the offline cache holds `text`. The cache is written about a second after a response. */
export async function waitUntilCached(page: Page, text: string): Promise<void> {
  await page.waitForFunction(
    (expected) =>
      Object.entries(localStorage).some(([key, value]) => key.endsWith(':queries') && value.includes(expected)),
    text,
  );
}
