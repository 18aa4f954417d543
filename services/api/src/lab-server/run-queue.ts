import PQueue from 'p-queue';
import { ApiError } from '../common/errors/api-error.js';

const RETRY_AFTER_SECONDS = 5;

/** Bounds the running and the waiting runs. A candidate has one at a time, so nobody can fill the queue alone. */
export class RunQueue {
  private readonly queue: PQueue;
  private readonly candidateIds = new Set<string>();
  private readonly capacity: number;

  constructor(concurrency: number, queueSize: number) {
    this.queue = new PQueue({ concurrency });
    this.capacity = concurrency + queueSize;
  }

  async enqueueRun<Result>(candidateId: string, run: () => Promise<Result>): Promise<Result> {
    const details = { retryAfterSeconds: RETRY_AFTER_SECONDS };
    if (this.candidateIds.has(candidateId)) {
      throw new ApiError('rate_limited', `Candidate "${candidateId}" already has a run in progress`, details);
    }
    if (this.candidateIds.size >= this.capacity) {
      throw new ApiError('lab_queue_full', `${this.capacity} runs are already running or waiting`, details);
    }
    this.candidateIds.add(candidateId);
    try {
      return await this.queue.add(run, { throwOnTimeout: true });
    } finally {
      this.candidateIds.delete(candidateId);
    }
  }
}
