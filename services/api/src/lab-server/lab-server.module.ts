import { type DynamicModule, Module } from '@nestjs/common';
import { minutes, ThrottlerModule } from '@nestjs/throttler';
import type { Clock } from '../common/clock.js';
import type { LabConfig } from './lab-config.js';
import { LabTokens } from './lab-tokens.js';
import { LabsController } from './labs.controller.js';
import { LabsService } from './labs.service.js';
import { RunQueue } from './run-queue.js';
import { LabRunner } from './runner/lab-runner.js';

export interface LabDependencies {
  config: LabConfig;
  clock: Clock;
  runner: LabRunner;
}

@Module({ controllers: [LabsController], providers: [LabsService] })
export class LabServerModule {
  static register({ config, clock, runner }: LabDependencies): DynamicModule {
    return {
      module: LabServerModule,
      imports: [ThrottlerModule.forRoot([{ ttl: minutes(1), limit: config.LAB_RUNS_PER_MINUTE }])],
      providers: [
        { provide: LabRunner, useValue: runner },
        { provide: LabTokens, useValue: new LabTokens(config.LAB_SECRET_KEY, clock) },
        { provide: RunQueue, useValue: new RunQueue(config.LAB_CONCURRENCY, config.LAB_QUEUE_SIZE) },
      ],
    };
  }
}
