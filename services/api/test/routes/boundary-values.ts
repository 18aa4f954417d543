import fc from 'fast-check';
import { encodeCursor } from '../../src/common/pagination.js';
import { resolveSchema } from './operations.js';

const UNKNOWN_ID = '3f2b8c1e-7d4a-4b6f-9e0d-5a1c2b3d4e5f';
const IDS = [
  UNKNOWN_ID,
  UNKNOWN_ID.toUpperCase(),
  '00000000-0000-0000-0000-000000000000',
  `${UNKNOWN_ID}\n`,
  `{${UNKNOWN_ID}}`,
];
const NUMBERS = [
  0,
  -1,
  1,
  0.5,
  2 ** 15,
  2 ** 31,
  -(2 ** 31) - 1,
  2 ** 53 - 1,
  2 ** 63,
  8.64e15,
  1e21,
  1e308,
  -1e308,
  5e-324,
];
const TIMES = [
  '2030-01-15T11:00:00.000Z',
  '0000-01-01T00:00:00Z',
  '0001-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59-23:59',
  '9999-12-31T23:59:59.999999999Z',
  `2030-01-15T11:00:00.${'1'.repeat(200)}Z`,
  '2030-01-15T11:00:00+16:00',
  '2030-02-30T00:00:00Z',
  '2030-01-15T11:00Z',
  '+275760-09-13T00:00:00.000Z',
];
const CHARACTERS = Array.from('\udfff \ud800\n\0\ufeff\u200b\u202e\u0301\ufe0f😀İﷺ%_\\\'"([&|!,.-');
const WORDS = '$1 {a,b} :* <b> =1+1 __proto__ constructor toString null NaN 1e999 3.5LPA Java प्रिया'.split(' ');
const TEXT_FRAGMENTS = ['', '9'.repeat(30), ...CHARACTERS, ...WORDS];
const OTHER_VALUES = [
  undefined,
  null,
  true,
  [],
  [[]],
  [null],
  [['a']],
  [{}],
  ['a', 'b'],
  {},
  { toString: 1 },
  { constructor: 1 },
  { length: 1e9 },
];
/** A lone surrogate and a stray byte, which have no JavaScript string that encodes to them. */
const INVALID_UTF8 = [Buffer.from('eda080', 'hex'), Buffer.from('ff', 'hex')];

const textArbitrary = fc
  .array(fc.constantFrom(...TEXT_FRAGMENTS), { minLength: 1, maxLength: 3 })
  .map((parts) => parts.join(''));
const anyValueArbitrary = fc.oneof(
  textArbitrary,
  fc.constantFrom(...NUMBERS, ...INVALID_UTF8),
  fc.constantFrom(...OTHER_VALUES),
);

function buildTextArbitrary({ format, minLength = 0, maxLength = 100 }) {
  if (format === 'uuid') return fc.constantFrom(...IDS);
  if (format === 'date-time') return fc.constantFrom(...TIMES);
  if (format === 'email') return textArbitrary.map((text) => `a${text}@example.com`);
  const lengthArbitrary = fc.constantFrom(minLength, maxLength, maxLength + 1);
  return fc.oneof(
    textArbitrary,
    fc.tuple(textArbitrary, lengthArbitrary).map(([text, length]) => text.padEnd(length, text)),
    fc.tuple(textArbitrary, lengthArbitrary).map(([text, length]) => text.padStart(length, 'a')),
  );
}

function buildTypedArbitrary(schema): fc.Arbitrary<unknown> {
  if (schema.oneOf) return fc.oneof(...schema.oneOf.map(buildTypedArbitrary));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.type === 'string') return buildTextArbitrary(schema);
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'array') {
    const { minItems = 1, maxItems = 100 } = schema;
    return fc
      .tuple(buildValueArbitrary(schema.items), fc.constantFrom(0, 1, minItems, maxItems, maxItems + 1))
      .map(([item, length]) => Array(length).fill(item));
  }
  if (schema.properties) {
    const entries = Object.entries(schema.properties).map(([name, property]) => [name, buildValueArbitrary(property)]);
    return fc.record(Object.fromEntries(entries), { requiredKeys: schema.required ?? [] });
  }
  const { minimum = 0, maximum = 0 } = schema;
  return fc.oneof(fc.constantFrom(minimum, maximum, minimum - 1, maximum + 1), fc.constantFrom(...NUMBERS));
}

/** Mostly values of the schema's own type, because those pass validation and reach the queries. */
export function buildValueArbitrary(schema): fc.Arbitrary<unknown> {
  return fc.oneof(
    { arbitrary: buildTypedArbitrary(resolveSchema(schema)), weight: 2 },
    { arbitrary: anyValueArbitrary, weight: 1 },
  );
}

/** Boundary values in the shape of every list's sort key. */
export const CURSORS = [
  ...IDS,
  ...TIMES.flatMap((time) => [[time, UNKNOWN_ID], { points: 1, tieBreakers: [time, UNKNOWN_ID] }]),
  ...NUMBERS.flatMap((number) => [
    [number, UNKNOWN_ID],
    [number, number, UNKNOWN_ID],
    { score: number, id: UNKNOWN_ID },
    { points: number, tieBreakers: [TIMES[0], UNKNOWN_ID] },
  ]),
  null,
].map(encodeCursor);

function nestJson(opening: string, closing: string) {
  const depth = 12_000;
  return `${opening.repeat(depth)}1${closing.repeat(depth)}`;
}

/** JSON text that JSON.stringify cannot produce. */
export const RAW_JSON_VALUES = [nestJson('[', ']'), nestJson('{"a":', '}'), '1e999', '{"__proto__":{"a":1}}'];
