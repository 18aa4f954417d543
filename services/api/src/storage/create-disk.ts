import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import { StartupError } from '../common/startup-error.js';
import type { Config } from '../config/config.js';

const CONNECTION_TIMEOUT_MS = 3000;
const SOCKET_TIMEOUT_MS = 10_000;

async function createS3Disk(bucket: string, config: Config): Promise<Disk> {
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey, S3_ENDPOINT: endpoint } = config;
  if (!endpoint || !accessKeyId || !secretAccessKey) {
    throw new StartupError('S3_BUCKET needs S3_ENDPOINT, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY. See .env.example.');
  }
  // Imported here, so that a server with a local directory does not load the AWS SDK.
  const { S3Driver } = await import('flydrive/drivers/s3');
  return new Disk(
    new S3Driver({
      bucket,
      endpoint,
      region: config.S3_REGION,
      credentials: { accessKeyId, secretAccessKey },
      requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: SOCKET_TIMEOUT_MS },
      visibility: 'private',
      // Many S3-compatible servers have no bucket subdomains, ACLs or optional checksums.
      forcePathStyle: true,
      supportsACL: false,
      requestChecksumCalculation: 'WHEN_REQUIRED',
    }),
  );
}

export async function createDisk(config: Config): Promise<Disk> {
  if (config.S3_BUCKET) return createS3Disk(config.S3_BUCKET, config);
  if (!config.STORAGE_DIRECTORY) throw new StartupError('Set STORAGE_DIRECTORY or S3_BUCKET. See .env.example.');
  return new Disk(new FSDriver({ location: config.STORAGE_DIRECTORY, visibility: 'private' }));
}
