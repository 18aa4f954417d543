import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import { afterAll, beforeAll } from 'vitest';
import { waitUntil } from '../support/wait-until.js';

export const S3_ENVIRONMENT = {
  S3_BUCKET: 'firstrung',
  S3_ACCESS_KEY_ID: 'test-key-id',
  S3_SECRET_ACCESS_KEY: 'test-secret',
};

/** Runs `rclone serve s3` (rclone 1.65 or later, on PATH or in RCLONE_PATH), which checks request signatures. */
export function useS3Server() {
  const { S3_BUCKET, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } = S3_ENVIRONMENT;
  let rootDirectory: string;
  let child;
  const s3 = {
    url: '',
    listFiles: (prefix: string) => readdir(join(rootDirectory, S3_BUCKET, prefix)),
  };

  beforeAll(async () => {
    rootDirectory = await mkdtemp(join(tmpdir(), 'firstrung-s3-'));
    await mkdir(join(rootDirectory, S3_BUCKET));
    const address = `127.0.0.1:${await getPort()}`;
    const options = ['--addr', address, '--auth-key', `${S3_ACCESS_KEY_ID},${S3_SECRET_ACCESS_KEY}`];
    child = spawn(process.env.RCLONE_PATH ?? 'rclone', ['serve', 's3', rootDirectory, ...options], { stdio: 'ignore' });
    await once(child, 'spawn');
    s3.url = `http://${address}`;
    await waitUntil(() => fetch(s3.url));
  });
  afterAll(async () => {
    child.kill();
    await rm(rootDirectory, { recursive: true, force: true });
  });
  return s3;
}
