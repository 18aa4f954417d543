import { Logger } from '@nestjs/common';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { PdfReader } from '../../src/profiles/pdf/pdf-reader.js';
import { createResumePdf } from '../factories/pdfs.js';

const pdf = await createResumePdf();

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  vi.spyOn(Logger.prototype, 'warn').mockImplementation(() => {});
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

/** Lets the queued reads start, and reaches their timeout before a worker can answer. */
async function expireRunningReads() {
  await new Promise((resolve) => process.nextTick(resolve));
  vi.advanceTimersByTime(15_000);
}

it('returns no text for a PDF that takes 15 seconds', async () => {
  const read = new PdfReader().readTextItems(pdf);

  await expireRunningReads();

  expect(await read).toEqual([]);
});

it('refuses a PDF while two are being read and 30 are waiting', async () => {
  const reader = new PdfReader();
  const reads = Array.from({ length: 32 }, () => reader.readTextItems(pdf));

  await expect(reader.readTextItems(pdf)).rejects.toMatchObject({ statusCode: 503 });

  for (const read of reads) await Promise.all([read, expireRunningReads()]);
});
