import { Global, Module } from '@nestjs/common';
import { TaskQueue } from './task-queue.js';
import { TaskWorker } from './task-worker.js';

@Global()
@Module({ providers: [TaskQueue, TaskWorker], exports: [TaskQueue, TaskWorker] })
export class TasksModule {}
