import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Injectable, Logger } from '@nestjs/common';
import { fileTypeFromBuffer } from 'file-type';
import PQueue from 'p-queue';
import { ApiError, ValidationError } from '../../common/errors/api-error.js';
import { BYTES_PER_MEGABYTE } from '../../storage/uploads.js';
import type { PdfReadResult, TextItem } from './pdf-text.js';

const WORKER_URL = new URL('./pdf-worker.js', import.meta.url);
const MAX_WORKER_COUNT = 2;
const MAX_WAITING_COUNT = 30;
const TIMEOUT_MS = 15_000;
const MAX_MEMORY_MEGABYTES = 192;
const MEMORY_CHECK_INTERVAL_MS = 50;
// PDF viewers accept a header anywhere in this many leading bytes.
const HEADER_SEARCH_LENGTH = 1024;

const REJECTION_MESSAGES = {
  'password-protected': 'This PDF is protected by a password, so recruiters can’t open it. Choose a copy without one.',
  damaged: 'This PDF is damaged and won’t open. Save it as a PDF again, then choose the new file.',
};

async function assertPdfHeader(content: Buffer): Promise<void> {
  if (content.subarray(0, HEADER_SEARCH_LENGTH).includes('%PDF-')) return;
  const fileType = await fileTypeFromBuffer(content);
  const cause = fileType ? `This is a ${fileType.ext.toUpperCase()} file, not a PDF.` : 'This file is not a PDF.';
  throw new ValidationError({ file: `${cause} Save your résumé as a PDF, then choose it again.` });
}

/** Reads PDFs in worker threads, so that a slow or huge one delays no other request. */
@Injectable()
export class PdfReader {
  private readonly logger = new Logger(PdfReader.name);
  private readonly queue = new PQueue({ concurrency: MAX_WORKER_COUNT });

  /** Returns the text of the first pages, or none for a scan or a file past the time or memory limit. */
  async readTextItems(content: Buffer): Promise<TextItem[]> {
    await assertPdfHeader(content);
    if (this.queue.size >= MAX_WAITING_COUNT) {
      throw new ApiError('service_unavailable', `${MAX_WAITING_COUNT} PDFs are already waiting to be read`);
    }
    const result = await this.queue.add(() => this.runWorker(content), { throwOnTimeout: true });
    if (result.status !== 'read') throw new ValidationError({ file: REJECTION_MESSAGES[result.status] });
    return result.items;
  }

  private async runWorker(content: Buffer): Promise<PdfReadResult> {
    const worker = new Worker(WORKER_URL, {
      workerData: new Uint8Array(content),
      resourceLimits: { maxOldGenerationSizeMb: MAX_MEMORY_MEGABYTES },
    });
    const abortController = new AbortController();
    const timeoutTimer = setTimeout(() => abortController.abort(), TIMEOUT_MS);
    // resourceLimits covers only the JavaScript heap, and decompressed streams are allocated outside it.
    const maxResidentBytes = process.memoryUsage.rss() + MAX_WORKER_COUNT * MAX_MEMORY_MEGABYTES * BYTES_PER_MEGABYTE;
    const memoryTimer = setInterval(() => {
      if (process.memoryUsage.rss() > maxResidentBytes) abortController.abort();
    }, MEMORY_CHECK_INTERVAL_MS);

    try {
      const [result] = (await once(worker, 'message', { signal: abortController.signal })) as [PdfReadResult];
      return result;
    } catch (error) {
      this.logger.warn(`Stopped reading a PDF of ${content.length} bytes: ${String(error)}`);
      return { status: 'read', items: [] };
    } finally {
      clearTimeout(timeoutTimer);
      clearInterval(memoryTimer);
      await worker.terminate();
    }
  }
}
