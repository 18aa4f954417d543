import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import type { JobType, SizeBand, Track } from '../../src/common/enums.js';
import { resolvePackagePath } from '../../src/common/package-path.js';

export interface DemoCompany {
  name: string;
  sizeBand: SizeBand;
  cities: string[];
  about: string;
  roles: string[];
}

export interface DemoRole {
  /** Companies take these in turn. */
  titles: string[];
  type: JobType;
  salary: number;
  remote?: boolean;
  skills: string[];
  duties: string;
  openTo: string;
}

export interface DemoField {
  weight: number;
  degrees: string[];
  roles: string[];
  tracks: Track[];
  bio: string;
}

interface DemoData {
  companies: DemoCompany[];
  roles: Record<string, DemoRole>;
  fields: DemoField[];
  firstNames: string[];
  lastNames: string[];
  cities: string[];
  colleges: string[];
  coverNotes: string[];
}

export const DEMO_DATA: DemoData = parse(readFileSync(resolvePackagePath('dev/demo/demo-data.yaml'), 'utf8'));
