// Fails if a platform's export is over the size limit or holds development code. Run it after `npm run export`.
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const MAX_BYTE_COUNT = 7_000_000;
const DEV_SOURCE_PATTERN = /apps\/mobile\/(dev|test)\//;
const outputDirectory = join(import.meta.dirname, '../apps/mobile/dist');

function readJson(path) {
  return JSON.parse(readFileSync(join(outputDirectory, path), 'utf8'));
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

const { fileMetadata } = readJson('metadata.json');

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  const paths = new Set([bundle, ...assets.map(({ path }) => path)]);
  const byteCount = [...paths].reduce((sum, path) => sum + statSync(join(outputDirectory, path)).size, 0);
  const devSources = readJson(`${bundle}.map`).sources.filter((source) => DEV_SOURCE_PATTERN.test(source));

  console.log(`${platform}: ${(byteCount / 1_000_000).toFixed(2)} MB`);
  if (byteCount > MAX_BYTE_COUNT)
    reportFailure(`The ${platform} export has ${byteCount} bytes; the limit is ${MAX_BYTE_COUNT}`);
  if (devSources.length > 0) reportFailure(`The ${platform} export holds development code: ${devSources.join(', ')}`);
}
