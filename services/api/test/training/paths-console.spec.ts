import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeAll, expect, it } from 'vitest';
import { getTrainingPath } from '../factories/training.js';
import { runConsole } from '../support/console.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

beforeAll(() => runConsole(server, 'content', 'import').then(() => undefined));

async function importEditedPath(track: string, editText: (text: string) => string) {
  const filePath = join(server.dependencies.config.STORAGE_DIRECTORY, 'path.yaml');
  await writeFile(filePath, editText(await runConsole(server, 'paths', 'show', track)));
  return runConsole(server, 'paths', 'import', filePath);
}

it('lists the five paths', async () => {
  const output = await runConsole(server, 'paths', 'list');

  expect(output.split('\n').map((line) => line.split(' ')[0])).toEqual([
    'datascience',
    'devops',
    'java',
    'python',
    'react',
  ]);
});

it('keeps an edited title through a content import', async () => {
  await runConsole(server, 'paths', 'edit', 'java', '--title', 'Core Java');

  const output = await runConsole(server, 'content', 'import');

  expect(output).toContain('training paths: 0 inserted');
  expect(await getTrainingPath(server, 'java')).toMatchObject({ title: 'Core Java' });
});

it('points a week at another lab and takes over its skills and minutes', async () => {
  const replacement = (await getTrainingPath(server, 'datascience')).modules[5];

  await runConsole(server, 'paths', 'edit', 'python', '3', '--title', 'Tables', '--lab-url', replacement.labUrl);

  expect((await getTrainingPath(server, 'python')).modules[2]).toEqual({ ...replacement, week: 3, title: 'Tables' });
});

it.each([
  [['java', '3', '--lab-url', 'https://example.com/lab'], /Week 3: labUrl "https:\/\/example.com\/lab"/],
  [['java', '25', '--title', 'Extra'], /Week "25"/],
  [['java', '--lab-url', '/labs/java/01'], /labUrl/],
  [['java', '--title', ' '], /title/],
  [['java'], /Pass --title/],
  [['cobol', '--title', 'COBOL'], /No path has the track "cobol"/],
])('refuses the edit %j', async (editArguments, message) => {
  await expect(runConsole(server, 'paths', 'edit', ...editArguments)).rejects.toThrow(message);
});

it('imports a shown path that was edited on Windows, keeping its id', async () => {
  const path = await getTrainingPath(server, 'react');

  await importEditedPath(
    'react',
    (text) => `\uFEFF${text.replace(/^title: .*/m, 'title: Web UI').replaceAll('\n', '\r\n')}`,
  );

  expect(await getTrainingPath(server, 'react')).toEqual({ ...path, title: 'Web UI' });
});

it('imports nothing from a file that repeats a week', async () => {
  const path = await getTrainingPath(server, 'devops');

  await expect(importEditedPath('devops', (text) => text.replace('week: 24', 'week: 23'))).rejects.toThrow(
    'each week from 1 to 24',
  );

  expect(await getTrainingPath(server, 'devops')).toEqual(path);
});
