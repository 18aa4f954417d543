// Each decorator declares one request field once, for both validation and the OpenAPI file.
// Validation messages are shown beside the field, so they are in the user's words.
import { applyDecorators, type Type as Class } from '@nestjs/common';
import { ApiProperty, type ApiPropertyOptions } from '@nestjs/swagger';
import { Transform, Type } from 'class-transformer';
import {
  ArrayMaxSize,
  ArrayMinSize,
  IsArray,
  IsBoolean,
  IsEmail,
  IsIn,
  IsInt,
  IsObject,
  IsString,
  IsUrl,
  IsUUID,
  Matches,
  Max,
  MaxLength,
  Min,
  MinLength,
  ValidateBy,
  ValidateIf,
  ValidateNested,
} from 'class-validator';
import { z } from 'zod';

export interface FieldOptions {
  /** The field may be absent. */
  optional?: boolean;
  /** The field may be `null`. */
  nullable?: boolean;
  description?: string;
}

export interface TextOptions extends FieldOptions {
  minLength?: number;
  maxLength: number;
}

// PostgreSQL stores neither NUL nor, in jsonb, an unpaired surrogate.
// oxlint-disable-next-line no-control-regex
export const STORABLE_TEXT_PATTERN = /^[^\u0000\p{Surrogate}]*$/u;
const UNSTORABLE_TEXT_MESSAGE = 'Remove the unsupported character.';
const MAX_EMAIL_LENGTH = 254;
const URL_SCHEME_PATTERN = /^[a-z]+:/i;

/** Combines the OpenAPI `schema` of a field with its validation `decorators`, which run in the order given. */
export function Field(
  options: FieldOptions,
  schema: ApiPropertyOptions,
  ...decorators: PropertyDecorator[]
): PropertyDecorator {
  const { optional = false, nullable, description } = options;
  return applyDecorators(
    ApiProperty({ ...schema, required: !optional, nullable, description } as ApiPropertyOptions),
    ValidateIf((_object, value) => !(optional && value === undefined) && !(nullable && value === null)),
    ...decorators,
  );
}

export function TransformText(transform: (text: string) => unknown): PropertyDecorator {
  return Transform(({ value }: { value: unknown }) => (typeof value === 'string' ? transform(value) : value));
}

/** Trimmed text. */
export function TextField({ minLength = 0, maxLength, ...options }: TextOptions): PropertyDecorator {
  return Field(
    options,
    { type: String, minLength, maxLength },
    TransformText((text) => text.trim()),
    IsString({ message: 'Fill this in.' }),
    MinLength(minLength, { message: minLength === 1 ? 'Fill this in.' : `Use at least ${minLength} characters.` }),
    MaxLength(maxLength, { message: `Use at most ${maxLength} characters.` }),
    Matches(STORABLE_TEXT_PATTERN, { message: UNSTORABLE_TEXT_MESSAGE }),
  );
}

export function TextListField({
  minItems = 0,
  maxItems,
  maxLength,
  ...options
}: TextOptions & { minItems?: number; maxItems: number }): PropertyDecorator {
  return Field(
    options,
    { type: 'array', items: { type: 'string', maxLength }, minItems, maxItems },
    IsArray({ message: 'Send a list.' }),
    ArrayMinSize(minItems, { message: `Add at least ${minItems}.` }),
    ArrayMaxSize(maxItems, { message: `Add at most ${maxItems}.` }),
    IsString({ each: true, message: 'Each entry must be text.' }),
    MaxLength(maxLength, { each: true, message: `Keep each entry within ${maxLength} characters.` }),
    Matches(STORABLE_TEXT_PATTERN, { each: true, message: UNSTORABLE_TEXT_MESSAGE }),
  );
}

/** A trimmed, lower-cased email address. */
export function EmailField(options: FieldOptions = {}): PropertyDecorator {
  const message = 'Enter an email address like name@example.com.';
  return Field(
    options,
    { type: String, format: 'email', maxLength: MAX_EMAIL_LENGTH },
    TransformText((text) => text.trim().toLowerCase()),
    Matches(STORABLE_TEXT_PATTERN, { message }),
    IsEmail({ blacklisted_chars: '"' }, { message }),
  );
}

/** An integer, as a JSON number or as digits in a query string. */
export function IntegerField({ min, max, ...options }: FieldOptions & { min: number; max: number }): PropertyDecorator {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return Field(
    options,
    { type: 'integer', minimum: min, maximum: max },
    TransformText((text) => (/^-?\d+$/.test(text) ? Number(text) : text)),
    IsInt({ message }),
    Min(min, { message }),
    Max(max, { message }),
  );
}

/** A boolean, as JSON or as "true" or "false" in a query string. */
export function BooleanField(options: FieldOptions = {}): PropertyDecorator {
  return Field(
    options,
    { type: Boolean },
    TransformText((text) => (text === 'true' || text === 'false' ? text === 'true' : text)),
    IsBoolean({ message: 'Choose yes or no.' }),
  );
}

export function EnumField(values: readonly string[], enumName: string, options: FieldOptions = {}): PropertyDecorator {
  return Field(
    options,
    { enum: [...values], enumName },
    IsIn(values, { message: `Choose one of: ${values.join(', ')}.` }),
  );
}

export function UuidField(options: FieldOptions = {}): PropertyDecorator {
  return Field(options, { type: String, format: 'uuid' }, IsUUID(undefined, { message: 'This id is not valid.' }));
}

/** An ISO 8601 time with its offset, because a local time would be read in the server's zone. */
export function DateTimeField(options: FieldOptions = {}): PropertyDecorator {
  const schema = z.iso.datetime({ offset: true });
  const validate = (value: unknown): boolean => schema.safeParse(value).success;
  return Field(
    options,
    { type: String, format: 'date-time' },
    ValidateBy(
      { name: 'isDateTime', validator: { validate } },
      { message: 'Enter a date and time like 2030-01-15T11:00:00+05:30.' },
    ),
  );
}

function normalizeWebUrl(text: string, blankValue: null | undefined): string | null | undefined {
  const url = text.trim();
  if (url === '') return blankValue;
  return URL_SCHEME_PATTERN.test(url) ? url : `https://${url}`;
}

/** An http(s) address. "example.com/page" becomes "https://example.com/page", and blank text is no value. */
export function WebUrlField({ maxLength, ...options }: TextOptions): PropertyDecorator {
  const message = 'Enter a web address like https://example.com.';
  return Field(
    options,
    { type: String, maxLength },
    TransformText((text) => normalizeWebUrl(text, options.nullable ? null : undefined)),
    Matches(STORABLE_TEXT_PATTERN, { message }),
    MaxLength(maxLength, { message: `Use at most ${maxLength} characters.` }),
    IsUrl({ protocols: ['http', 'https'], require_protocol: true, disallow_auth: true }, { message }),
    ValidateBy({ name: 'isParsableUrl', validator: { validate: (url: string) => URL.canParse(url) } }, { message }),
  );
}

/** A nested object, validated by the fields of `dtoClass`. */
export function ObjectField(dtoClass: Class, options: FieldOptions = {}): PropertyDecorator {
  return Field(
    options,
    { type: dtoClass },
    Type(() => dtoClass),
    IsObject({ message: 'Send an object.' }),
    ValidateNested(),
  );
}
