import type { MigrationInterface } from 'typeorm';
import { InitialSchema1799588631965 } from './1799588631965-InitialSchema.js';

export const MIGRATIONS: (new () => MigrationInterface)[] = [InitialSchema1799588631965];
