import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { z } from 'zod';
import { TRAITS } from '../common/enums.js';
import { resolvePackagePath } from '../common/package-path.js';

export const MIN_ANSWER = 1;
export const MAX_ANSWER = 5;

const itemSchema = z.object({
  id: z.string(),
  trait: z.enum(TRAITS),
  reversed: z.boolean(),
  situation: z.string(),
  response: z.string(),
});

const contentSchema = z.object({
  traits: z.record(
    z.enum(TRAITS),
    z.object({
      headline: z.string(),
      strength: z.string(),
      nextStep: z.string(),
      advice: z.object({ low: z.string(), middle: z.string(), high: z.string() }),
    }),
  ),
  items: z.array(itemSchema),
});

export type AssessmentItem = z.infer<typeof itemSchema>;

const content = contentSchema.parse(parse(readFileSync(resolvePackagePath('content', 'assessment.yaml'), 'utf8')));

export const ASSESSMENT_ITEMS: AssessmentItem[] = content.items;
export const TRAIT_TEXTS = content.traits;
