import { z } from 'zod';
import { DIFFICULTIES, TRACKS } from '../../common/enums.js';
import { STORABLE_TEXT_PATTERN } from '../../common/validation/fields.js';
import { OPTION_COUNT } from '../test-rules.js';

const NO_BREAK_SPACE = '\u00a0';

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string({ error: 'must be text' })
    .overwrite((text) => text.replace(/\r\n?/g, '\n').replaceAll(NO_BREAK_SPACE, ' ').trim())
    .max(maxLength, `must have at most ${maxLength} characters`)
    .regex(STORABLE_TEXT_PATTERN, 'must not contain a NUL character');
}

function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1, 'must not be empty');
}

/** Accepts a name in any letter case and spacing, such as "Data Science" for "datascience". */
function createNameSchema<Name extends string>(names: readonly Name[]): z.ZodType<Name> {
  const error = `must be one of ${names.join(', ')}`;
  return z
    .string({ error })
    .overwrite((name) => name.replace(/\s/g, '').toLowerCase())
    .pipe(z.enum(names, { error }));
}

export const trackSchema = createNameSchema(TRACKS);

const questionSchema = z.strictObject({
  id: createTextSchema(64)
    .toLowerCase()
    .regex(/^[a-z][\w-]*$/, 'must be a letter followed by letters, digits or hyphens'),
  track: trackSchema,
  topic: createRequiredTextSchema(40),
  difficulty: createNameSchema(DIFFICULTIES),
  text: createRequiredTextSchema(500),
  code: createTextSchema(2000)
    .nullish()
    .transform((code) => code || null),
  options: z
    .array(createRequiredTextSchema(200), { error: 'must be a list' })
    .length(OPTION_COUNT, `must hold ${OPTION_COUNT} options`)
    .superRefine((options, context) => {
      const index = options.findIndex((option, optionIndex) => option && options.indexOf(option) < optionIndex);
      if (index >= 0) context.addIssue({ code: 'custom', path: [index], message: 'repeats an earlier option' });
    }),
  correct: z.literal([...Array(OPTION_COUNT).keys()], {
    error: `must be an option index from 0 to ${OPTION_COUNT - 1}`,
  }),
  explanation: createRequiredTextSchema(1000),
  /** When absent, an existing question keeps its state and a new one is active. */
  retired: z.boolean({ error: 'must be true or false' }).optional(),
});

export type QuestionDefinition = z.infer<typeof questionSchema>;

/** A definition with its position in a file, such as "Row 7", for error messages. */
export interface LocatedQuestion {
  location: string;
  question: QuestionDefinition;
}

export class QuestionFileError extends Error {
  constructor(problems: string[]) {
    super([...problems, 'Nothing was changed.'].join('\n'));
  }
}

/** Many questions share a text such as "What does this code print?", so the code is part of the key. */
export function getDuplicateKey({ track, text, code }: QuestionDefinition): string {
  return JSON.stringify([track, text.toLowerCase().replace(/\s+/g, ' '), code]);
}

/**
 * Validates every record, and throws one error that names each invalid field.
 * `describeIssue` words an issue for the file's format.
 */
export function validateQuestionRecords(
  records: { location: string; value: unknown }[],
  describeIssue: (issue: z.core.$ZodIssue) => string,
): LocatedQuestion[] {
  const questions: LocatedQuestion[] = [];
  const problems: string[] = [];
  for (const { location, value } of records) {
    const result = questionSchema.safeParse(value);
    if (result.success) questions.push({ location, question: result.data });
    else problems.push(...result.error.issues.map((issue) => `${location}, ${describeIssue(issue)}`));
  }
  if (records.length === 0) problems.push('The file holds no questions.');
  if (problems.length > 0) throw new QuestionFileError(problems);
  return questions;
}
