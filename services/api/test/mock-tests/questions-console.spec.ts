import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildAnswers,
  findBankQuestions,
  importContent,
  startTest,
  submitTest,
  takeTest,
} from '../factories/mock-tests.js';
import { createCandidate } from '../factories/users.js';
import { runConsole } from '../support/console.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

const HEADER = 'id,track,topic,difficulty,text,code,option_a,option_b,option_c,option_d,correct,explanation';
const ROW = 'own-1,java,Money,easy,"What does this print, in ₹?","if (paid)\n  show(""5"");",5,6,7,8,B,It adds one.';
const QUESTION = {
  id: 'own-1',
  track: 'java',
  topic: 'Money',
  difficulty: 'easy',
  text: 'What does this print, in ₹?',
  code: 'if (paid)\n  show("5");',
  options: ['5', '6', '7', '8'],
  correct: 1,
  explanation: 'It adds one.',
  retired: false,
};

beforeEach(() => server.manager.query('DELETE FROM questions'));

function getFilePath(fileName: string) {
  return join(server.dependencies.config.STORAGE_DIRECTORY, fileName);
}

async function importFile(fileName: string, content: string | Buffer, ...flags: string[]) {
  await writeFile(getFilePath(fileName), content);
  return runConsole(server, 'questions', 'import', getFilePath(fileName), ...flags);
}

function importQuestions(questions: object[], ...flags: string[]) {
  return importFile('questions.json', JSON.stringify(questions), ...flags);
}

async function exportFile(fileName: string, ...flags: string[]) {
  await runConsole(server, 'questions', 'export', getFilePath(fileName), ...flags);
  return readFile(getFilePath(fileName), 'utf8');
}

async function exportQuestions(...flags: string[]) {
  return JSON.parse(await exportFile('export.json', ...flags));
}

describe('import', () => {
  it.each([
    ['a clean file', `${HEADER}\n${ROW}\n`],
    ['a BOM and CRLF', `\uFEFF${HEADER}\n${ROW}\n`.replaceAll('\n', '\r\n')],
    ['semicolons', `sep=;\n${HEADER}\n${ROW}`.replace(/,(?! )/g, ';')],
    ['a title row and blank rows', `Java questions,,,\n\n${HEADER}\n,,,,\n${ROW}\n\n`],
    ['no-break spaces', `${HEADER}\n${ROW.replaceAll(' ', '\u00a0')}`],
    ['a column of notes', `${HEADER},Notes\n${ROW},Check this`],
    [
      'reordered, capitalised headers and values',
      'Correct,Option D,Option C,Option B,Option A,ID,Track,Topic,Difficulty,Text,Code,Explanation\n' +
        'b,8,7,6,5, OWN-1 ,Java,Money,Easy,"What does this print, in ₹?","if (paid)\n  show(""5"");",It adds one.',
    ],
  ])('reads a CSV with %s', async (_description, content) => {
    await importFile('questions.csv', content);

    expect(await exportQuestions()).toEqual([QUESTION]);
  });

  it('names each invalid row and column, and imports nothing', async () => {
    const rows = [
      'Title',
      HEADER,
      ROW,
      '',
      'own-2,rust,Money,easy,Why?,,a,b,,d,A,Because.',
      'own-3,java,Money,easy,How?,,a,b,c,d,2,So.',
    ];

    await expect(importFile('questions.csv', rows.join('\n'))).rejects.toThrow(
      /Row 5, column "track": must be one of .*\nRow 5, column "option_c": must not be empty\nRow 6, column "correct": must be one of A, B, C, D/,
    );
    expect(await exportQuestions()).toEqual([]);
  });

  it.each([
    ['a missing column', `${HEADER.replace('code', 'cod')}\n${ROW}`, 'Row 1, column "code": is missing'],
    ['an unquoted comma', `${HEADER}\n${ROW}, you see`, 'Row 2: has more cells than the header'],
    [
      'a repeated option',
      `${HEADER}\n${ROW.replace('7,8', '7,7')}`,
      'Row 2, column "option_d": repeats an earlier option',
    ],
    ['a repeated id', `${HEADER}\n${ROW}\n${ROW}`, 'Row 3, "id": "own-1" is also the id of row 2'],
    ['a duplicate question', `${HEADER}\n${ROW}\n${ROW.replace('own-1', 'own-2')}`, 'same text and code as "own-1"'],
    ['a NUL character', `${HEADER}\n${ROW.replace('Money', 'Mo\0ney')}`, 'Row 2, column "topic"'],
    ['a legacy encoding', Buffer.from(`${HEADER}\n${ROW.replace('₹', '£')}`, 'latin1'), 'save it as "CSV UTF-8"'],
    ['no header', ROW, 'No header'],
    ['no questions', HEADER, 'holds no questions'],
  ])('refuses a CSV with %s', async (_description, content, expectedMessage) => {
    await expect(importFile('questions.csv', content)).rejects.toThrow(expectedMessage);
  });

  it('names the invalid field of a JSON question', async () => {
    await expect(importQuestions([QUESTION, { ...QUESTION, correct: 4 }])).rejects.toThrow(
      'Question 2, field "correct"',
    );
  });

  it('reports a dry run without storing it', async () => {
    expect(await importQuestions([QUESTION], '--dry-run')).toContain('1 added');
    expect(await exportQuestions()).toEqual([]);
  });
});

describe('export', () => {
  it.each(['bank.csv', 'bank.json'])('writes %s so that importing it changes nothing', async (fileName) => {
    await importContent(server);
    await importQuestions([{ ...QUESTION, text: "'=1", code: "'a' + 1", retired: true }]);

    expect(await importFile(fileName, await exportFile(fileName))).toMatch(/^0 added, 0 updated, \d+ unchanged/);
  });

  it('keeps formulas, numbers and dates as text', async () => {
    await importQuestions([{ ...QUESTION, text: '=1+1', options: ['@x', '-- note', '1/12', 'True'] }]);

    const [row] = parse(await exportFile('bank.csv'), { bom: true, columns: true });

    expect(row).toMatchObject({
      text: "'=1+1",
      option_a: "'@x",
      option_b: "'-- note",
      option_c: "'1/12",
      option_d: "'True",
    });
  });
});

it('lists one track', async () => {
  await importQuestions([QUESTION, { ...QUESTION, id: 'own-2', track: 'react' }]);

  expect(await runConsole(server, 'questions', 'list', '--track', 'Java')).toMatch(
    /^own-1 +active +easy +Money +What does.*\n1 questions/,
  );
});

it('refuses to start a test on a track with too few questions', async () => {
  const { client } = await createCandidate(server);

  expect((await client.post('/test-attempts').send({ track: 'java' }).expect(409)).body.code).toBe('test_unavailable');
});

describe('editing the bank', () => {
  beforeEach(() => importContent(server));

  async function rewriteJavaBank() {
    const bank = await exportQuestions('--track', 'java');
    await importQuestions(
      bank.map((question) => ({ ...question, text: `Now: ${question.text}`, correct: (question.correct + 1) % 4 })),
    );
  }

  async function getHardQuestionIds() {
    return (await exportQuestions('--track', 'java'))
      .filter(({ difficulty }) => difficulty === 'hard')
      .map(({ id }) => id);
  }

  it('leaves a past review unchanged', async () => {
    const candidate = await createCandidate(server);
    const review = await takeTest(server, candidate, 11);

    await rewriteJavaBank();
    await runConsole(server, 'questions', 'retire', ...(await getHardQuestionIds()).slice(4));

    expect((await candidate.client.get(`/test-attempts/${review.id}/review`).expect(200)).body).toEqual(review);
  });

  it('scores an open attempt by the key that it started with', async () => {
    const candidate = await createCandidate(server);
    const attempt = await startTest(candidate);
    const answers = await buildAnswers(server, attempt, 20);

    await rewriteJavaBank();

    expect((await submitTest(candidate, attempt, answers)).score).toBe(100);
  });

  it('stops serving retired questions', async () => {
    const ids = await getHardQuestionIds();
    await runConsole(server, 'questions', 'retire', ...ids.slice(4));

    const questions = await findBankQuestions(server, await startTest(await createCandidate(server)));

    expect(new Set(questions.slice(-4).map(({ id }) => id))).toEqual(new Set(ids.slice(0, 4)));
  });

  it('refuses to retire so many questions that a test cannot start', async () => {
    const ids = await getHardQuestionIds();

    await expect(runConsole(server, 'questions', 'retire', ...ids.slice(3))).rejects.toThrow(
      '3 active hard questions; a test needs 4',
    );
  });

  it('retires nothing when one id is unknown', async () => {
    await expect(runConsole(server, 'questions', 'retire', 'java-001', 'java-999')).rejects.toThrow(
      '"java-999" was not found',
    );
    expect((await exportQuestions()).filter(({ retired }) => retired)).toEqual([]);
  });

  it('keeps edits and retirements through a content import', async () => {
    await rewriteJavaBank();
    await runConsole(server, 'questions', 'retire', 'java-001');
    const editedBank = await exportQuestions();

    await runConsole(server, 'content', 'import');

    expect(await exportQuestions()).toEqual(editedBank);
  });
});
