import { Global, Module } from '@nestjs/common';
import { AbandonedTasksService } from './abandoned-tasks.service.js';
import { TaskQueue } from './task-queue.js';
import { TaskWorker } from './task-worker.js';

@Global()
@Module({ providers: [AbandonedTasksService, TaskQueue, TaskWorker], exports: [TaskQueue, TaskWorker] })
export class TasksModule {}
