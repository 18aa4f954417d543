import { Command, CommandRunner, Option } from 'nest-commander';
import { parseInteger } from '../common/console/arguments.js';
import { DailyCountsService } from '../moderation/daily-counts.service.js';

const COLUMN_WIDTH = 14;

function formatRow(...cells: (string | number)[]): string {
  return cells.map((cell) => String(cell).padStart(COLUMN_WIDTH)).join('');
}

@Command({ name: 'stats', description: 'Show daily counts of sign-ups, published jobs and applications.' })
export class StatsCommand extends CommandRunner {
  constructor(private readonly dailyCountsService: DailyCountsService) {
    super();
  }

  async run(_arguments: string[], { days }: { days: number }): Promise<void> {
    console.log(formatRow('Date', 'Sign-ups', 'Jobs', 'Applications'));
    for (const counts of await this.dailyCountsService.listDailyCounts(days)) {
      console.log(formatRow(counts.date, counts.signUpCount, counts.jobCount, counts.applicationCount));
    }
  }

  @Option({ flags: '--days <count>', description: 'The number of days, ending today.', defaultValue: 14 })
  parseDays(text: string): number {
    return parseInteger('--days', text, 1, 366);
  }
}
