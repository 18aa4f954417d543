import { Global, Module, type OnModuleInit } from '@nestjs/common';
import { Disk } from 'flydrive';
import { CONFIG } from '../config/config.js';
import { TaskWorker } from '../tasks/task-worker.js';
import { createDisk } from './create-disk.js';
import { StoredFilesService } from './stored-files.service.js';

@Global()
@Module({
  providers: [{ provide: Disk, inject: [CONFIG], useFactory: createDisk }, StoredFilesService],
  exports: [Disk, StoredFilesService],
})
export class StorageModule implements OnModuleInit {
  constructor(
    private readonly disk: Disk,
    private readonly taskWorker: TaskWorker,
  ) {}

  onModuleInit(): void {
    this.taskWorker.registerHandler('delete-files', async ({ keys }) => {
      await Promise.all(keys.map((key) => this.disk.delete(key)));
    });
  }
}
