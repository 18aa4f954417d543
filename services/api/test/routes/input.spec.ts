import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { importContent } from '../factories/mock-tests.js';
import { useTestServer } from '../support/test-server.js';
import { buildValueArbitrary, CURSORS, RAW_JSON_VALUES } from './boundary-values.js';
import { type Operation, OPERATIONS, type RequestInput, resolveSchema, sendRequest } from './operations.js';
import { createValidRequest } from './valid-requests.js';

// Set these to search further than the default run does.
const SEED = Number(process.env.INPUT_SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.INPUT_RUNS_PER_FIELD ?? 12);

const server = useTestServer();
beforeAll(() => importContent(server));

function listFields({ parameters, bodySchema }: Operation) {
  const bodyProperties = bodySchema ? resolveSchema(bodySchema).properties : {};
  return [...parameters, ...Object.entries(bodyProperties).map(([name, schema]) => ({ name, in: 'body', schema }))];
}

/** Returns a function that sends a changed copy of a valid request, and fails on a 5xx. */
async function createSender(operation: Operation) {
  let valid = await createValidRequest(server, operation);
  return async (changeInput: (input: RequestInput) => RequestInput, changeRequest = (request) => request) => {
    const response = await changeRequest(sendRequest(server, operation, changeInput(valid.input), valid.sessionToken));
    expect(response.status, response.text).toBeLessThan(500);

    // A used-up resource or rate limit would refuse the following requests before they reach any query.
    if (response.status === 429) await server.manager.query('DELETE FROM rate_limit_counters');
    if (response.ok && operation.method !== 'get') valid = await createValidRequest(server, operation);
  };
}

describe('boundary and invalid field values', () => {
  it.each(OPERATIONS.filter((operation) => listFields(operation).length > 0))(
    '$id answers no 5xx',
    async (operation) => {
      const sendChanged = await createSender(operation);

      for (const [index, field] of listFields(operation).entries()) {
        const property = fc.asyncProperty(fc.constant(field.name), buildValueArbitrary(field.schema), (name, value) =>
          sendChanged((input) => ({ ...input, [field.in]: { ...input[field.in], [name]: value } })),
        );
        const seed = SEED + OPERATIONS.indexOf(operation) * 100 + index;
        await fc.assert(property, { seed, numRuns: RUNS_PER_FIELD, endOnFailure: true });
      }
    },
  );
});

describe('forged cursors', () => {
  const pagedOperations = OPERATIONS.filter(({ parameters }) => parameters.some(({ name }) => name === 'cursor'));

  it.each(pagedOperations)('$id answers no 5xx in any order', async (operation) => {
    const sendChanged = await createSender(operation);
    const sortParameter = operation.parameters.find(({ name }) => name === 'sort');
    const sorts = sortParameter ? resolveSchema(sortParameter.schema).enum : [];
    // Candidate Search has another order without jobId.
    const variants = [
      {},
      ...sorts.map((sort) => ({ sort })),
      ...(operation.id === 'searchCandidates' ? [{ jobId: undefined }] : []),
    ];

    for (const variant of variants) {
      await Promise.all(
        CURSORS.map((cursor) => sendChanged((input) => ({ ...input, query: { ...input.query, ...variant, cursor } }))),
      );
    }
  });
});

describe('malformed bodies', () => {
  it.each(OPERATIONS.filter(({ bodySchema }) => bodySchema))('$id answers no 5xx', async (operation) => {
    const sendChanged = await createSender(operation);
    const fieldName = listFields(operation).at(-1).name;
    const jsonTexts = [
      '',
      '{',
      'null',
      '[]',
      '[{}]',
      ...RAW_JSON_VALUES.flatMap((value) => [value, `{"${fieldName}":${value}}`]),
    ];
    const bodies = [
      ...jsonTexts.map((text) => ({ text, headers: { 'Content-Type': 'application/json' } })),
      { text: `${fieldName}=%00&${fieldName}=%ff`, headers: { 'Content-Type': 'application/x-www-form-urlencoded' } },
      { text: '{}', headers: { 'Content-Type': 'text/plain' } },
      { text: '{}', headers: { 'Content-Type': 'application/json; charset=unknown' } },
      { text: '{}', headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' } },
    ];

    for (const { text, headers } of bodies) {
      await sendChanged(
        (input) => ({ ...input, body: undefined }),
        (request) => request.set(headers).send(text),
      );
    }
  });
});

describe.each(OPERATIONS.filter(({ isUpload }) => isUpload))('$id', (operation) => {
  it('answers no 5xx to a malformed multipart body', async () => {
    const sendChanged = await createSender(operation);
    const buildPart = (disposition: string) =>
      `--x\r\nContent-Disposition: form-data; ${disposition}\r\n\r\ncontent\r\n`;
    const filePart = buildPart('name="file"; filename="a"');
    const dispositions = [
      'name="file"',
      'name="other"; filename="a"',
      'filename="a"',
      'name=""',
      'name="a[9999999999]"',
      'name="\0"',
    ];
    const texts = [
      '',
      '--x--',
      filePart,
      `${filePart}${filePart}--x--`,
      '--x\r\n:\r\n\r\n--x--',
      ...dispositions.map((text) => `${buildPart(text)}--x--`),
    ];
    const bodies = [
      ...texts.map((text) => ['multipart/form-data; boundary=x', text]),
      ...['multipart/form-data', 'multipart/mixed; boundary=x', 'multipart/form-data; ;', 'text/plain'].map((type) => [
        type,
        `${filePart}--x--`,
      ]),
    ];

    for (const [type, text] of bodies)
      await sendChanged(
        () => ({}),
        (request) => request.type(type).send(text),
      );
  });

  it('answers no 5xx to a truncated or corrupted file', async () => {
    const sendChanged = await createSender(operation);
    const property = fc.asyncProperty(fc.nat(), fc.boolean(), (offset, isTruncated) =>
      sendChanged(({ file }) => {
        const index = offset % file.length;
        return { file: isTruncated ? file.subarray(0, index) : Buffer.from(file).fill(0xff, index, index + 1) };
      }),
    );

    await fc.assert(property, { seed: SEED, numRuns: RUNS_PER_FIELD / 2, endOnFailure: true });
  });

  it.each(['%00.pdf', '%ED%A0%80.pdf', '..%2F..%2Fa', '%0D%0A', '%F0%9F%98%80'.repeat(300)])(
    'answers no 5xx to file name %#',
    async (encodedName) => {
      const { input, sessionToken } = await createValidRequest(server, operation);
      const header = `--x\r\nContent-Disposition: form-data; name="file"; filename*=utf-8''${encodedName}\r\n\r\n`;
      const body = Buffer.concat([Buffer.from(header), input.file, Buffer.from('\r\n--x--')]);

      const response = await sendRequest(server, operation, {}, sessionToken)
        .type('multipart/form-data; boundary=x')
        .send(body);

      expect(response.status, response.text).toBeLessThan(500);
    },
  );
});
