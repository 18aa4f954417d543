import { readdirSync, readFileSync } from 'node:fs';
import { resolvePackagePath } from '../common/package-path.js';

export const VOCABULARY_DIRECTORY = resolvePackagePath('content', 'vocabulary');

export function readVocabularyFile<Entry>(relativePath: string): Entry[] {
  return JSON.parse(readFileSync(`${VOCABULARY_DIRECTORY}/${relativePath}`, 'utf8')) as Entry[];
}

export function readVocabularyDirectory<Entry>(directoryName: string): Entry[] {
  return readdirSync(`${VOCABULARY_DIRECTORY}/${directoryName}`)
    .toSorted()
    .flatMap((fileName) => readVocabularyFile<Entry>(`${directoryName}/${fileName}`));
}
