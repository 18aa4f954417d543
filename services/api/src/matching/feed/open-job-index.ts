import type { JobType } from '../../common/enums.js';
import type { JobRow } from '../../jobs/job-rows.js';
import { getCityKeys } from '../../skills/city-vocabulary.js';
import { FeatureTable } from '../scoring/feature-table.js';
import { InvertedIndex } from '../scoring/inverted-index.js';
import { analyzeJob, type JobTable } from '../scoring/job-analysis.js';
import { filterRows, RowSet, type RowTest } from '../scoring/row-set.js';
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

const MONTHS_PER_YEAR = 12;

function getYearlySalary({ type, salaryMin, salaryMax }: JobRow): number {
  return (salaryMax ?? salaryMin ?? 0) * (type === 'internship' ? MONTHS_PER_YEAR : 1);
}

/** The open jobs in memory, as columns by row. It holds what filters and scores need, and no text for display. */
export class OpenJobIndex {
  /** The tie-breaker is the time of publication. */
  readonly rows = new RowSet();
  readonly table: JobTable = new FeatureTable();

  private readonly searchIndex = new JobSearchIndex();
  private readonly companies = new InvertedIndex();
  private readonly types: JobType[] = [];
  private readonly yearlySalaries: number[] = [];

  /** Adds or replaces an open job, and removes any other. */
  applyChange(job: JobRow): void {
    if (job.state === 'open') this.setJob(job);
    else this.rows.removeRow(job.id);
  }

  /** Returns the rows of the open jobs that pass `filter`. */
  findRows(filter: JobFilter): readonly number[] {
    return this.createRowTests(filter).reduce(filterRows, this.findOpenRows(filter));
  }

  /** A company and a search text are looked up, which spares the other filters most rows. */
  private findOpenRows({ companyId, query }: JobFilter): readonly number[] {
    if (companyId) return filterRows(this.companies.getRows(companyId), this.rows.isUsed);
    if (query) return filterRows(this.searchIndex.findRows(query), this.rows.isUsed);
    return this.rows.getAllRows();
  }

  private createRowTests({ city, type, remote, minSalary, excludedCompanyIds }: JobFilter): RowTest[] {
    const tests: RowTest[] = [];
    if (city) tests.push(this.table.cities.createAnyKeyTest(getCityKeys(city)));
    if (type) tests.push((row) => this.types[row] === type);
    if (remote !== undefined) tests.push((row) => this.table.attributes[row].remote === remote);
    if (minSalary) tests.push((row) => this.yearlySalaries[row] >= minSalary);
    if (excludedCompanyIds?.length) {
      const isExcluded = this.companies.createAnyKeyTest(excludedCompanyIds);
      tests.push((row) => !isExcluded(row));
    }
    return tests;
  }

  private setJob(job: JobRow): void {
    const row = this.rows.addRow(job.id, (job.publishedAt ?? job.createdAt).getTime());
    this.table.setRow(row, analyzeJob(job));
    this.searchIndex.setRow(row, job);
    this.companies.setKeys(row, [job.companyId]);
    this.types[row] = job.type;
    this.yearlySalaries[row] = getYearlySalary(job);
  }
}
