import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

// Resolved through package.json "imports", because this file runs at different depths (src, dist and .build).
const PACKAGE_DIRECTORY = dirname(createRequire(import.meta.url).resolve('#package'));

export function resolvePackagePath(...segments: string[]): string {
  return join(PACKAGE_DIRECTORY, ...segments);
}
