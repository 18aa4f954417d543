import { Global, Module, type OnApplicationShutdown } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { StartupError } from '../common/startup-error.js';
import { CONFIG, type Config } from '../config/config.js';
import { connectDatabase } from './data-source.js';

async function connectMigratedDatabase(config: Config): Promise<DataSource> {
  const dataSource = await connectDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE);
  if (await dataSource.showMigrations()) {
    await dataSource.destroy();
    throw new StartupError('The database has pending migrations. Run "npm run migration:run".');
  }
  return dataSource;
}

@Global()
@Module({
  providers: [{ provide: DataSource, inject: [CONFIG], useFactory: connectMigratedDatabase }],
  exports: [DataSource],
})
export class DatabaseModule implements OnApplicationShutdown {
  constructor(private readonly dataSource: DataSource) {}

  async onApplicationShutdown(): Promise<void> {
    await this.dataSource.destroy();
  }
}
