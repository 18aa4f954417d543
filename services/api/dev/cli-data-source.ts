import { databaseUrlSchema } from '../src/config/config.js';
import { createDataSource } from '../src/database/data-source.js';

/** The data source that generate-migration.ts passes to TypeORM's command line. */
export default createDataSource(databaseUrlSchema.parse(process.env.DATABASE_URL), 2);
