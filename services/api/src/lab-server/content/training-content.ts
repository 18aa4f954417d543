import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'yaml';
import { z } from 'zod';
import { type Track, TRACKS } from '../../common/enums.js';
import { resolvePackagePath } from '../../common/package-path.js';

const CONTENT_DIRECTORY = resolvePackagePath('content', 'training');
const MODULE_DIRECTORY_PATTERN = /^\d{2}-[a-z0-9-]+$/;

const textSchema = z.string().trim().min(1);

export const pathContentSchema = z.strictObject({
  title: textSchema,
  description: textSchema,
  months: z.array(textSchema).length(6),
});

const moduleSchema = z.strictObject({
  title: textSchema.max(32),
  minutes: z.int().positive(),
  skills: z.array(textSchema).min(1).max(4),
  fileName: z.string().regex(/^\.?\w[\w.-]*$/),
  hints: z.array(textSchema).min(2).max(3),
  checks: z
    .array(z.strictObject({ name: textSchema, code: z.string().min(1), expected: z.string() }))
    .min(3)
    .max(6),
});

export type PathContent = z.infer<typeof pathContentSchema>;

export interface Lab extends z.infer<typeof moduleSchema> {
  /** The lab's path on the lab server, such as `/labs/java/07-streams`. */
  url: string;
  track: Track;
  week: number;
  lesson: string;
  taskTitle: string;
  task: string;
  starter: string;
  solution: string;
}

function readYamlFile<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(parse(readFileSync(filePath, 'utf8')));
  if (!result.success) {
    throw new Error(`Invalid content in ${filePath}:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

function getLabUrl(track: Track, directoryName: string): string {
  return `/labs/${track}/${directoryName}`;
}

export function loadPathContent(track: Track): PathContent {
  return readYamlFile(join(CONTENT_DIRECTORY, track, 'path.yaml'), pathContentSchema);
}

export function listModuleDirectories(track: Track): string[] {
  return readdirSync(join(CONTENT_DIRECTORY, track))
    .filter((name) => MODULE_DIRECTORY_PATTERN.test(name))
    .sort();
}

export function loadLab(track: Track, directoryName: string): Lab {
  const directory = join(CONTENT_DIRECTORY, track, directoryName);
  const readTextFile = (fileName: string): string => readFileSync(join(directory, fileName), 'utf8');
  const [taskHeading, ...taskLines] = readTextFile('task.md').split('\n');
  if (!taskHeading.startsWith('# ')) {
    throw new Error(`The first line of ${join(directory, 'task.md')} must be a "# " heading`);
  }
  return {
    ...readYamlFile(join(directory, 'module.yaml'), moduleSchema),
    url: getLabUrl(track, directoryName),
    track,
    week: Number.parseInt(directoryName, 10),
    lesson: readTextFile('lesson.md'),
    taskTitle: taskHeading.slice(2).trim(),
    task: taskLines.join('\n'),
    starter: readTextFile('starter.txt'),
    solution: readTextFile('solution.txt'),
  };
}

export function loadTrackLabs(track: Track): Lab[] {
  return listModuleDirectories(track).map((directoryName) => loadLab(track, directoryName));
}

export function findLab(url: string): Lab | undefined {
  const track = TRACKS.find((name) => url.startsWith(`/labs/${name}/`));
  if (!track) return undefined;
  const directoryName = listModuleDirectories(track).find((name) => url === getLabUrl(track, name));
  return directoryName ? loadLab(track, directoryName) : undefined;
}

export function loadAllLabs(): Lab[] {
  return TRACKS.flatMap(loadTrackLabs);
}
