import type { Track } from '../../common/enums.js';
import { RUNTIME_MOUNT, WORKING_DIRECTORY } from '../sandbox/sandbox-arguments.js';
import type { SandboxRequest } from '../sandbox/sandbox.js';

export const JVM_OPTIONS = ['-XX:+UseSerialGC', '-XX:TieredStopAtLevel=1', '-XX:-UsePerfData', '-Xmx192m'];
export const JAVA_CLASS_ARCHIVE = 'java/classes.jsa';

type Harness = Pick<SandboxRequest, 'command' | 'environment'>;

const PYTHON_HARNESS: Harness = {
  command: ['python3', '-u', '-B', `${RUNTIME_MOUNT}/python/harness.py`],
  environment: { PYTHONHASHSEED: '0', OPENBLAS_NUM_THREADS: '1', OMP_NUM_THREADS: '1', JOBLIB_MULTIPROCESSING: '0' },
};

const HARNESSES: Record<Track, Harness> = {
  java: {
    command: [
      'java',
      ...JVM_OPTIONS,
      `-XX:SharedArchiveFile=${RUNTIME_MOUNT}/${JAVA_CLASS_ARCHIVE}`,
      '-Xlog:disable',
      '-Djava.awt.headless=true',
      `--class-path=${RUNTIME_MOUNT}/java`,
      'firstrung.Harness',
    ],
  },
  react: { command: ['node', '--max-old-space-size=192', `${RUNTIME_MOUNT}/react/harness.cjs`] },
  devops: {
    command: ['bash', `${RUNTIME_MOUNT}/devops/harness.sh`],
    environment: { GIT_CONFIG_SYSTEM: `${RUNTIME_MOUNT}/devops/gitconfig` },
  },
  python: PYTHON_HARNESS,
  datascience: PYTHON_HARNESS,
};

export interface Submission {
  track: Track;
  fileName: string;
  code: string;
  checkCodes: string[];
}

/** Every harness takes the learner's file and then one file per check as its arguments. */
export function buildSandboxRequest({ track, fileName, code, checkCodes }: Submission): SandboxRequest {
  const files = {
    [`${WORKING_DIRECTORY}/${fileName}`]: code,
    ...Object.fromEntries(checkCodes.map((checkCode, index) => [`/checks/check-${index + 1}`, checkCode])),
  };
  const { command, environment } = HARNESSES[track];
  return { command: [...command, ...Object.keys(files)], environment, files };
}
