import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, type FrameLocator, type Locator, type Page } from '@playwright/test';
import type {
  LabSessionDto,
  RankSummaryDto,
  Track,
  TrainingPathPageDto,
} from '../../apps/mobile/src/api/generated/api.schemas';
import { API_DIRECTORY } from './paths';
import type { TestUser } from './users';

export function readLabFile(track: Track, week: number, fileName: 'starter.txt' | 'solution.txt'): string {
  const trackDirectory = join(API_DIRECTORY, 'content/training', track);
  return readFileSync(join(trackDirectory, readdirSync(trackDirectory).sort()[week - 1], fileName), 'utf8');
}

export function getLabFrame(page: Page): FrameLocator {
  return page.frameLocator('iframe[title="Lab"]');
}

export function getLabEditor(page: Page): Locator {
  return getLabFrame(page).getByRole('textbox');
}

export async function replaceCode(page: Page, code: string): Promise<void> {
  await getLabEditor(page).press('ControlOrMeta+A');
  await page.keyboard.insertText(code);
}

export async function runChecks(page: Page): Promise<void> {
  const runButton = getLabFrame(page).getByRole('button', { name: 'Run checks' });
  await Promise.all([page.waitForResponse('**/api/runs'), runButton.click()]);
  await expect(runButton).toBeEnabled();
}

export async function getRankPoints(candidate: TestUser): Promise<number> {
  const { standing } = await candidate.api.get<RankSummaryDto>('/me/rank');
  return standing?.points ?? 0;
}

/** Completes the first `labCount` labs of a path through the API and the lab server. */
export async function completeLabs(candidate: TestUser, track: Track, labCount: number): Promise<void> {
  const { items } = await candidate.api.get<TrainingPathPageDto>('/training-paths');
  const pathId = items.find((path) => path.track === track)?.id;
  for (let week = 1; week <= labCount; week++) {
    const modulePath = `/training-paths/${pathId}/modules/${week}`;
    const { url, token } = await candidate.api.post<LabSessionDto>(`${modulePath}/lab-session`);
    const response = await fetch(new URL('/api/runs', url), {
      method: 'POST',
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({ code: readLabFile(track, week, 'solution.txt') }),
    });
    const { completion } = await response.json();
    await candidate.api.put(`${modulePath}/completion`, { completion });
  }
}
