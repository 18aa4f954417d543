import { applyDecorators } from '@nestjs/common';
import { Transform } from 'class-transformer';
import { type FieldOptions, TextListField } from '../common/validation/fields.js';
import { canonicalizeSkills } from './skill-vocabulary.js';

export const MAX_SKILL_LENGTH = 60;
// A longer list exceeds the field's limits, so validation refuses it without the cost of splitting it.
const MAX_LIST_LENGTH = 3000;

function isShortTextList(value: unknown): value is string[] {
  return (
    Array.isArray(value) && value.every((item) => typeof item === 'string') && value.join().length <= MAX_LIST_LENGTH
  );
}

/** Skills by canonical name. The limits apply after pasted lists are split and duplicates are removed. */
export function SkillsField(options: FieldOptions & { minItems?: number; maxItems: number }): PropertyDecorator {
  return applyDecorators(
    Transform(({ value }: { value: unknown }) => (isShortTextList(value) ? canonicalizeSkills(value) : value)),
    TextListField({ ...options, maxLength: MAX_SKILL_LENGTH }),
  );
}
