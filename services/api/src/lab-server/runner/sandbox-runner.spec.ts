import { expect, it, vi } from 'vitest';
import { prepareSandbox } from './sandbox-runner.js';

vi.mock('node:fs', async (importOriginal) => ({
  ...(await importOriginal<typeof import('node:fs')>()),
  existsSync: (path: string) => path !== '/usr/bin/bwrap',
}));

it('refuses to prepare the sandbox on a machine without bubblewrap', async () => {
  await expect(prepareSandbox()).rejects.toThrow('The lab sandbox is unavailable: missing from /usr/bin: bwrap');
});
