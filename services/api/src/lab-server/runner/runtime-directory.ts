import { execFile } from 'node:child_process';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { build } from 'esbuild';
import { resolvePackagePath } from '../../common/package-path.js';
import { createTemporaryDirectory } from '../temporary-directory.js';
import { JAVA_CLASS_ARCHIVE, JVM_OPTIONS } from './harnesses.js';

const SOURCE_DIRECTORY = resolvePackagePath('lab-runtime');
const NODE_ENTRY_POINTS = ['react/harness.ts', 'devops/yaml-to-json.ts', 'devops/dockerfile-to-json.ts'];

const runProgram = promisify(execFile);

async function bundleNodePrograms(directory: string): Promise<void> {
  await build({
    absWorkingDir: SOURCE_DIRECTORY,
    entryPoints: NODE_ENTRY_POINTS,
    outdir: directory,
    outExtension: { '.js': '.cjs' },
    bundle: true,
    platform: 'node',
    minifyWhitespace: true,
    logLevel: 'error',
  });
}

// Compiling the harness also lists the compiler's classes; archiving them halves the time of each Java run.
async function compileJavaHarness(directory: string): Promise<void> {
  const options = { cwd: directory, env: {} };
  const classList = 'java/classes.txt';
  const javacOptions = [...JVM_OPTIONS, `-XX:DumpLoadedClassList=${classList}`].map((option) => `-J${option}`);
  await runProgram('/usr/bin/javac', [...javacOptions, '-d', 'java', 'java/Harness.java'], options);
  await runProgram(
    '/usr/bin/java',
    [
      ...JVM_OPTIONS,
      '-Xshare:dump',
      `-XX:SharedClassListFile=${classList}`,
      `-XX:SharedArchiveFile=${JAVA_CLASS_ARCHIVE}`,
    ],
    options,
  );
}

/**
 * Builds the harnesses into a new temporary directory. They are copied, with the Node
 * binary, because the sandbox's unprivileged user may be unable to reach the directories they are installed in.
 */
export async function createRuntimeDirectory(): Promise<string> {
  const directory = createTemporaryDirectory('firstrung-lab-runtime-');
  await cp(SOURCE_DIRECTORY, directory, { recursive: true });
  await cp(process.execPath, join(directory, 'bin', 'node'));
  await bundleNodePrograms(directory);
  await compileJavaHarness(directory);
  await runProgram('chmod', ['-R', 'a+rX', directory]);
  return directory;
}
