import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { fileTypeFromBuffer } from 'file-type';
import PQueue from 'p-queue';
import { Piscina } from 'piscina';
import { ApiError, ValidationError } from '../../common/errors/api-error.js';
import { BYTES_PER_MEGABYTE } from '../../storage/uploads.js';
import type { PdfReadResult, TextItem } from './pdf-text.js';

const WORKER_URL = new URL('./pdf-worker.js', import.meta.url);
const MAX_WORKER_COUNT = 2;
const MAX_WAITING_COUNT = 30;
const TIMEOUT_MS = 15_000;
// Loading the PDF library takes several times longer than reading a résumé, so a worker waits for the next one.
const WORKER_IDLE_TIMEOUT_MS = 30_000;
const MAX_MEMORY_MEGABYTES = 192;
const YOUNG_GENERATION_MEGABYTES = 8;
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
export class PdfReader implements OnApplicationShutdown {
  private readonly logger = new Logger(PdfReader.name);
  // The pool has a queue too, but the time and memory limits must not count the wait in it.
  private readonly queue = new PQueue({ concurrency: MAX_WORKER_COUNT });
  private readonly pool = new Piscina<Uint8Array, PdfReadResult>({
    filename: WORKER_URL.href,
    minThreads: 0,
    maxThreads: MAX_WORKER_COUNT,
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
    resourceLimits: {
      maxOldGenerationSizeMb: MAX_MEMORY_MEGABYTES,
      maxYoungGenerationSizeMb: YOUNG_GENERATION_MEGABYTES,
    },
  }).on('error', (error) => this.logger.warn(`An idle PDF worker failed: ${String(error)}`));

  onApplicationShutdown(): Promise<void> {
    return this.pool.destroy();
  }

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
    const abortController = new AbortController();
    const timeoutTimer = setTimeout(() => abortController.abort(), TIMEOUT_MS);
    // resourceLimits covers only the JavaScript heap, and decompressed streams are allocated outside it.
    const maxResidentBytes = process.memoryUsage.rss() + MAX_WORKER_COUNT * MAX_MEMORY_MEGABYTES * BYTES_PER_MEGABYTE;
    const memoryTimer = setInterval(() => {
      if (process.memoryUsage.rss() > maxResidentBytes) abortController.abort();
    }, MEMORY_CHECK_INTERVAL_MS);

    try {
      // An abort ends the worker.
      return await this.pool.run(new Uint8Array(content), { signal: abortController.signal });
    } catch (error) {
      this.logger.warn(`Stopped reading a PDF of ${content.length} bytes: ${String(error)}`);
      return { status: 'read', items: [] };
    } finally {
      clearTimeout(timeoutTimer);
      clearInterval(memoryTimer);
    }
  }
}
