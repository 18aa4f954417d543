import { Command, CommandRunner, Option, SubCommand } from 'nest-commander';
import { stringify } from 'yaml';
import { parseInteger, parseUuid } from '../common/console/arguments.js';
import { CommandGroup } from '../common/console/command-group.js';
import { ReportsService } from '../moderation/reports.service.js';

@SubCommand({ name: 'list', description: 'List the jobs with unresolved reports, most reported first.' })
class ListReportsCommand extends CommandRunner {
  constructor(private readonly reportsService: ReportsService) {
    super();
  }

  async run(_arguments: string[], { limit }: { limit: number }): Promise<void> {
    const jobs = await this.reportsService.listReportedJobs(limit);
    // YAML escapes control characters, so users' text cannot drive the terminal.
    console.log(jobs.length > 0 ? stringify(jobs) : 'No unresolved reports.');
  }

  @Option({ flags: '--limit <count>', description: 'The number of jobs to list.', defaultValue: 20 })
  parseLimit(text: string): number {
    return parseInteger('--limit', text, 1, 1000);
  }
}

@SubCommand({
  name: 'resolve',
  arguments: '<job-id>',
  description: "Resolve a job's reports and leave the job as it is.",
})
class ResolveReportsCommand extends CommandRunner {
  constructor(private readonly reportsService: ReportsService) {
    super();
  }

  async run([jobId]: string[]): Promise<void> {
    const resolvedCount = await this.reportsService.resolveReports(parseUuid('job-id', jobId));
    if (resolvedCount === 0) throw new Error(`Job "${jobId}" has no unresolved reports`);
    console.log(`Reports resolved: ${resolvedCount}`);
  }
}

@Command({
  name: 'reports',
  description: "Review candidates' reports of jobs.",
  subCommands: [ListReportsCommand, ResolveReportsCommand],
})
export class ReportsCommand extends CommandGroup {}
