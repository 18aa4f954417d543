import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { resolvePackagePath } from '../common/package-path.js';

const VOCABULARY_DIRECTORY = resolvePackagePath('content', 'vocabulary');

export function readVocabularyFile<Entry>(relativePath: string): Entry[] {
  return JSON.parse(readFileSync(`${VOCABULARY_DIRECTORY}/${relativePath}`, 'utf8')) as Entry[];
}

export function readVocabularyDirectory<Entry>(directoryName: string): Entry[] {
  return readdirSync(`${VOCABULARY_DIRECTORY}/${directoryName}`)
    .toSorted()
    .flatMap((fileName) => readVocabularyFile<Entry>(`${directoryName}/${fileName}`));
}

/** Returns a hash that changes with any entry of any vocabulary file. */
export function computeVocabularyHash(): string {
  const paths = readdirSync(VOCABULARY_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter((path) =>
    path.endsWith('.json'),
  );
  return createHash('sha256')
    .update(JSON.stringify(paths.toSorted().map(readVocabularyFile)))
    .digest('hex');
}
