import { createDatabase, dropDatabase, generateTestDatabaseName } from '../../dev/databases.js';
import { runMigrations } from '../../src/database/run-migrations.js';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const templateName = generateTestDatabaseName();
  await runMigrations(await createDatabase(templateName));
  project.provide('templateDatabaseName', templateName);
  return () => dropDatabase(templateName);
}
