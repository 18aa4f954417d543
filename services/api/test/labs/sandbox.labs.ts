import { once } from 'node:events';
import { chmod, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, inject, it, onTestFinished, vi } from 'vitest';
import { SANDBOX_LIMITS } from '../../src/lab-server/sandbox/sandbox-limits.js';
import { Sandbox } from '../../src/lab-server/sandbox/sandbox.js';

function runPython(script: string, timeoutMs = 60_000) {
  return new Sandbox(inject('runtimeDirectory'), timeoutMs).run({ command: ['python3', '-u', '-c', script] });
}

it('runs as a user that is not root on the host and has no capabilities', async () => {
  const { stdout } = await runPython(`
import os
print(os.getuid(), os.access("/usr/bin/env", os.W_OK), os.stat("/usr/bin/env").st_uid == os.getuid())
print(next(line for line in open("/proc/self/status") if line.startswith("CapEff")).split()[1])`);

  expect(stdout).toBe('1000 False False\n0000000000000000\n');
});

it('cannot read a world-readable file of the host', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'firstrung-sandbox-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await chmod(directory, 0o755);
  await writeFile(join(directory, 'note.txt'), 'host');

  const { stderr } = await runPython(`open("${directory}/note.txt")`);

  expect(stderr).toContain('FileNotFoundError');
});

it('cannot connect to a listener on the host', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  const { stderr } = await runPython(`import socket; socket.create_connection(("127.0.0.1", ${port}))`);

  expect(stderr).toContain('ConnectionRefusedError');
});

it("does not inherit the server's environment", async () => {
  vi.stubEnv('SANDBOX_TEST_VALUE', 'host');
  onTestFinished(() => void vi.unstubAllEnvs());

  const { stdout } = await runPython('import os; print(*sorted(os.environ))');

  expect(stdout).toBe('HOME LANG PATH PWD TZ\n');
});

it('keeps no file from one run to the next', async () => {
  await runPython('open("/tmp/note.txt", "w"); open("note.txt", "w")');

  const { stdout } = await runPython('import os; print(os.listdir("/tmp"), os.listdir("."))');

  expect(stdout).toBe('[] []\n');
});

it('stops a run at the timeout', async () => {
  const { exceededLimit } = await runPython('import time; time.sleep(120)', 500);

  expect(exceededLimit).toBe('time');
});

it('refuses an allocation above the memory limit of a process', async () => {
  const { stderr } = await runPython(`bytearray(${SANDBOX_LIMITS.processMemoryBytes})`);

  expect(stderr).toContain('MemoryError');
});

it('stops a run whose processes together exceed the memory limit', async () => {
  const { exceededLimit } = await runPython(`
import os, time
os.fork(); os.fork()
data = b"x" * ${SANDBOX_LIMITS.totalMemoryBytes / 4 + 1}
time.sleep(30)`);

  expect(exceededLimit).toBe('memory');
});

it('refuses to start 200 child processes', async () => {
  const { stderr } = await runPython('import subprocess\nfor _ in range(200): subprocess.Popen(["sleep", "30"])');

  expect(stderr).toContain('BlockingIOError');
});

it.each(['/tmp', '/lab'])('limits the disk space of %s', async (directory) => {
  const { stderr } = await runPython(`
for index in range(3):
    open(f"${directory}/{index}", "wb").write(b"x" * ${SANDBOX_LIMITS.diskBytes / 2})`);

  expect(stderr).toContain('No space left on device');
});

it.each(['/', '/dev/shm', '/runtime'])('cannot write to %s', async (directory) => {
  const { stderr } = await runPython(`open("${directory}/note.txt", "w")`);

  expect(stderr).toMatch(/Read-only file system|Permission denied/);
});

it('stops a run at the output limit and keeps the output up to it', async () => {
  const { exceededLimit, stdout } = await runPython(`print("x" * ${SANDBOX_LIMITS.outputBytes * 4})`);

  expect(exceededLimit).toBe('output');
  expect(stdout).toHaveLength(SANDBOX_LIMITS.outputBytes);
});
