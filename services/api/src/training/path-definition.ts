import { z } from 'zod';
import { type Track, TRACKS } from '../common/enums.js';
import type { TrainingModule, TrainingPath } from '../database/entities/index.js';
import { findLab, loadPathContent, loadTrackLabs, pathContentSchema } from '../lab-server/content/training-content.js';
import { WEEKS_PER_PATH } from '../rankings/rank-points.js';
import { canonicalizeSkills } from '../skills/skill-vocabulary.js';

const moduleSchema = z.strictObject({
  week: z.int(),
  title: z.string().trim().min(1).max(60),
  labUrl: z.string().trim(),
});

const definitionSchema = pathContentSchema.extend({
  track: z.enum(TRACKS),
  modules: z
    .array(moduleSchema)
    .transform((modules) => modules.toSorted((first, second) => first.week - second.week))
    .refine(
      (modules) => modules.length === WEEKS_PER_PATH && modules.every(({ week }, index) => week === index + 1),
      `Expected each week from 1 to ${WEEKS_PER_PATH} exactly once`,
    ),
});

/** What an operator can edit. A module's minutes and skills come from the lab that it points to. */
export type PathDefinition = z.infer<typeof definitionSchema>;

export function toDefinition({ track, title, description, monthTitles, modules }: TrainingPath): PathDefinition {
  return {
    track,
    title,
    description,
    months: monthTitles,
    modules: modules.map((module) => ({ week: module.week, title: module.title, labUrl: module.labUrl })),
  };
}

/** A lab numbered above `WEEKS_PER_PATH` is in no path until an operator assigns it to a week. */
export function loadShippedDefinition(track: Track): PathDefinition {
  const labs = loadTrackLabs(track).filter(({ week }) => week <= WEEKS_PER_PATH);
  return {
    ...loadPathContent(track),
    track,
    modules: labs.map(({ week, title, url }) => ({ week, title, labUrl: url })),
  };
}

function buildModule({ week, title, labUrl }: PathDefinition['modules'][number]): TrainingModule {
  const lab = findLab(labUrl);
  if (!lab) {
    throw new Error(
      `Week ${week}: labUrl "${labUrl}" must be /labs/<track>/<directory> for a directory in content/training`,
    );
  }
  return { week, title, labUrl, minutes: lab.minutes, skills: canonicalizeSkills(lab.skills) };
}

export function buildPathRecord(definition: unknown): Omit<TrainingPath, 'id'> {
  const result = definitionSchema.safeParse(definition);
  if (!result.success) throw new Error(`Invalid path:\n${z.prettifyError(result.error)}`);
  const { months, modules, ...fields } = result.data;
  return { ...fields, monthTitles: months, modules: modules.map(buildModule) };
}
