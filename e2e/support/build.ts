import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { API_DIRECTORY, APP_DIRECTORY, ROOT_DIRECTORY, WEB_BUILD_DIRECTORY } from './paths';

const IGNORED_PATH = /(^|[\\/])(\.build|\.expo|node_modules)[\\/]|\.(test|spec)\.tsx?$/;

interface Build {
  command: string;
  directory: string;
  sourceDirectories: string[];
  lockFile: string;
}

const BUILDS: Build[] = [
  {
    command: 'npm run --silent build:dev',
    directory: API_DIRECTORY,
    sourceDirectories: [join(API_DIRECTORY, 'src'), join(API_DIRECTORY, 'dev')],
    lockFile: join(API_DIRECTORY, 'package-lock.json'),
  },
  {
    command: `npx expo export --platform web --no-minify --output-dir "${WEB_BUILD_DIRECTORY}"`,
    directory: join(APP_DIRECTORY, 'dev'),
    sourceDirectories: [join(APP_DIRECTORY, 'src'), join(APP_DIRECTORY, 'dev')],
    lockFile: join(ROOT_DIRECTORY, 'package-lock.json'),
  },
];

function hashSources({ sourceDirectories, lockFile }: Build): string {
  const hash = createHash('sha1').update(readFileSync(lockFile));
  for (const directory of sourceDirectories) {
    for (const entry of readdirSync(directory, { recursive: true, withFileTypes: true })) {
      const path = join(entry.parentPath, entry.name);
      if (entry.isFile() && !IGNORED_PATH.test(path.slice(directory.length)))
        hash.update(path).update(readFileSync(path));
    }
  }
  return hash.digest('hex');
}

function runBuildIfStale(build: Build): void {
  const hashFile = join(build.directory, '.build/e2e-sources.sha1');
  const sourceHash = hashSources(build);
  if (existsSync(hashFile) && readFileSync(hashFile, 'utf8') === sourceHash) return;

  mkdirSync(dirname(hashFile), { recursive: true });
  writeFileSync(hashFile, '');
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  try {
    execSync(build.command, { cwd: build.directory, env, encoding: 'utf8', stdio: 'pipe' });
  } catch (error) {
    const { stdout, stderr } = error as { stdout: string; stderr: string };
    throw new Error(`"${build.command}" failed in ${build.directory}:\n${stdout}\n${stderr}`);
  }
  writeFileSync(hashFile, sourceHash);
}

/** Compiles the server's dev entry and exports the app's dev entry for the browser, each only when its sources changed. */
export default function buildAll(): void {
  BUILDS.forEach(runBuildIfStale);
}
