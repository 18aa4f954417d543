import type { MigrationInterface } from 'typeorm';
import { InitialSchema1799595919345 } from './1799595919345-InitialSchema.js';

export const MIGRATIONS: (new () => MigrationInterface)[] = [InitialSchema1799595919345];
