// Fails if a platform's export is over the size limit or holds development code. Run it after `npm run export`.
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const MAX_BYTE_COUNT = 7_000_000;
const DEV_SOURCE_PATTERN = /apps\/mobile\/(dev|test)\//;
const exportDirectory = join(import.meta.dirname, '../apps/mobile/dist');
// A separate export: with a source map, Hermes leaves out debug information that a default iOS build ships.
const sourceMapDirectory = join(import.meta.dirname, '../apps/mobile/.build/source-maps');

function readJson(directory, path) {
  return JSON.parse(readFileSync(join(directory, path), 'utf8'));
}

function countExportBytes(platform) {
  const { bundle, assets } = readJson(exportDirectory, 'metadata.json').fileMetadata[platform];
  const paths = new Set([bundle, ...assets.map(({ path }) => path)]);
  return [...paths].reduce((sum, path) => sum + statSync(join(exportDirectory, path)).size, 0);
}

function findDevSources(platform) {
  const { bundle } = readJson(sourceMapDirectory, 'metadata.json').fileMetadata[platform];
  return readJson(sourceMapDirectory, `${bundle}.map`).sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

for (const platform of ['ios', 'android']) {
  const byteCount = countExportBytes(platform);
  const devSources = findDevSources(platform);

  console.log(`${platform}: ${(byteCount / 1_000_000).toFixed(2)} MB`);
  if (byteCount > MAX_BYTE_COUNT)
    reportFailure(`The ${platform} export has ${byteCount} bytes; the limit is ${MAX_BYTE_COUNT}`);
  if (devSources.length > 0) reportFailure(`The ${platform} export holds development code: ${devSources.join(', ')}`);
}
