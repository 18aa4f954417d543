import { Injectable } from '@nestjs/common';
import { Disk } from 'flydrive';
import { DataSource, type EntityManager } from 'typeorm';
import { TaskQueue } from '../tasks/task-queue.js';

const UNREFERENCED_FILE_LIFETIME_SECONDS = 60 * 60;

@Injectable()
export class StoredFilesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly disk: Disk,
    private readonly taskQueue: TaskQueue,
  ) {}

  /**
   * Stores `content` under the unused `key`, then calls `saveReference` in a transaction and deletes the file whose
   * key it returns. After a failure or a crash at any step, the previous file stays and the new one is deleted.
   */
  async replaceFile(
    key: string,
    content: Buffer,
    saveReference: (manager: EntityManager) => Promise<string | null>,
  ): Promise<void> {
    const taskKey = `delete-file:${key}`;
    await this.taskQueue.enqueue(
      this.dataSource.manager,
      'delete-files',
      { keys: [key] },
      { key: taskKey, delaySeconds: UNREFERENCED_FILE_LIFETIME_SECONDS },
    );
    await this.disk.put(key, content);
    await this.dataSource.transaction(async (manager) => {
      const previousKey = await saveReference(manager);
      // The same task key replaces the waiting deletion of the new file.
      await this.taskQueue.enqueue(
        manager,
        'delete-files',
        { keys: previousKey ? [previousKey] : [] },
        { key: taskKey },
      );
    });
  }
}
