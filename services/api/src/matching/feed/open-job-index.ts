import type { JobType } from '../../common/enums.js';
import type { JobRow } from '../../jobs/job-rows.js';
import { getCityKeys } from '../../skills/city-vocabulary.js';
import { InvertedIndex } from '../scoring/inverted-index.js';
import { Column, JobTable } from '../scoring/job-table.js';
import { JobSearchIndex } from './job-search-index.js';

export interface JobFilter {
  query?: string;
  city?: string;
  type?: JobType;
  remote?: boolean;
  /** Rupees a year. */
  minSalary?: number;
  /** Not combined with `query`. */
  companyId?: string;
  excludedCompanyIds?: string[];
}

type RowTest = (row: number) => boolean;

const MONTHS_PER_YEAR = 12;

function getYearlySalary({ type, salaryMin, salaryMax }: JobRow): number {
  return (salaryMax ?? salaryMin ?? 0) * (type === 'internship' ? MONTHS_PER_YEAR : 1);
}

function createKeyTest(index: InvertedIndex, keys: string[], expectsKey: boolean): RowTest {
  const keyCounts = index.countKeys(keys);
  return (row) => keyCounts[row] > 0 === expectsKey;
}

/** The open jobs in memory, as columns by row. It holds what filters and scores need, and no text for display. */
export class OpenJobIndex {
  readonly table = new JobTable();
  readonly jobIds: string[] = [];
  readonly publishTimes: number[] = [];

  private readonly searchIndex = new JobSearchIndex();
  private readonly companies = new InvertedIndex();
  private readonly types = new InvertedIndex();
  private readonly yearlySalaries: number[] = [];
  private readonly openFlags: boolean[] = [];
  private readonly rowsByJobId = new Map<string, number>();
  private readonly freeRows: number[] = [];
  private openRows: number[] | undefined;

  get jobCount(): number {
    return this.rowsByJobId.size;
  }

  /** Adds or replaces an open job, and removes any other. */
  applyChange(job: JobRow): void {
    this.openRows = undefined;
    if (job.state === 'open') this.setJob(job);
    else this.removeJob(job.id);
  }

  /** Returns the rows of the open jobs that pass `filter`. */
  findRows(filter: JobFilter): readonly number[] {
    return this.createRowTests(filter).reduce((rows, isIncluded) => rows.filter(isIncluded), this.findOpenRows(filter));
  }

  /** A company and a search text are looked up, which spares the other filters most rows. */
  private findOpenRows({ companyId, query }: JobFilter): readonly number[] {
    const isOpen: RowTest = (row) => this.openFlags[row];
    if (companyId) return this.companies.getRows(companyId).filter(isOpen);
    if (query) return this.searchIndex.findRows(query).filter(isOpen);
    return (this.openRows ??= [...this.openFlags.keys()].filter(isOpen));
  }

  private createRowTests({ city, type, remote, minSalary, excludedCompanyIds }: JobFilter): RowTest[] {
    const tests: RowTest[] = [];
    if (city) tests.push(createKeyTest(this.table.cities, getCityKeys(city), true));
    if (type) tests.push(createKeyTest(this.types, [type], true));
    if (remote !== undefined) tests.push((row) => this.table.getCell(row, Column.remote) === Number(remote));
    if (minSalary) tests.push((row) => this.yearlySalaries[row] >= minSalary);
    if (excludedCompanyIds?.length) tests.push(createKeyTest(this.companies, excludedCompanyIds, false));
    return tests;
  }

  private setJob(job: JobRow): void {
    const row = this.rowsByJobId.get(job.id) ?? this.freeRows.pop() ?? this.jobIds.length;
    this.rowsByJobId.set(job.id, row);
    this.table.setRow(row, job);
    this.searchIndex.setRow(row, job);
    this.companies.setKeys(row, [job.companyId]);
    this.types.setKeys(row, [job.type]);
    this.jobIds[row] = job.id;
    this.publishTimes[row] = (job.publishedAt ?? job.createdAt).getTime();
    this.yearlySalaries[row] = getYearlySalary(job);
    this.openFlags[row] = true;
  }

  /** The row keeps its features until another job reuses it. */
  private removeJob(jobId: string): void {
    const row = this.rowsByJobId.get(jobId);
    if (row === undefined) return;
    this.rowsByJobId.delete(jobId);
    this.openFlags[row] = false;
    this.freeRows.push(row);
  }
}
