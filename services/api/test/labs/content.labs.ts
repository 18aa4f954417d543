import { describe, inject, it } from 'vitest';
import { TRACKS } from '../../src/common/enums.js';
import { listModuleDirectories, loadLab } from '../../src/lab-server/content/training-content.js';
import { SandboxRunner } from '../../src/lab-server/runner/sandbox-runner.js';

// Longer than in production, so that a loaded machine does not fail a correct solution.
const runner = new SandboxRunner(inject('runtimeDirectory'), 60_000);

const modules = TRACKS.flatMap((track) =>
  listModuleDirectories(track).map((directoryName) => [`${track}/${directoryName}`, track, directoryName] as const),
);

describe.concurrent.each(modules)('%s', (_name, track, directoryName) => {
  it('passes every check with the reference solution', async ({ expect }) => {
    const lab = loadLab(track, directoryName);

    const { checks, loadError, log } = await runner.run(lab, lab.solution);

    expect(loadError).toBeNull();
    expect(
      checks.filter((check) => check.status !== 'passed'),
      log,
    ).toEqual([]);
  });

  it('loads the starter and fails a check with it', async ({ expect }) => {
    const lab = loadLab(track, directoryName);

    const result = await runner.run(lab, lab.starter);

    expect(result).toMatchObject({ loadError: null, exceededLimit: null });
    expect(result.checks.map((check) => check.status)).toContain('failed');
  });
});
