import { Command, CommandRunner, Option, SubCommand } from 'nest-commander';
import { parseUuid } from '../common/console/arguments.js';
import { CommandGroup } from '../common/console/command-group.js';
import { TakedownsService } from '../moderation/takedowns.service.js';

@SubCommand({
  name: 'take-down',
  arguments: '<job-id>',
  description: 'Close a job for good, reject its applicants and resolve its reports.',
})
class TakeDownJobCommand extends CommandRunner {
  constructor(private readonly takedownsService: TakedownsService) {
    super();
  }

  async run([jobId]: string[], { reason }: { reason: string }): Promise<void> {
    const rejectedCount = await this.takedownsService.takeDownJob(parseUuid('job-id', jobId), reason);
    console.log(`Took down the job. Applications rejected: ${rejectedCount}`);
  }

  @Option({ flags: '--reason <text>', description: 'The sentence that the recruiter sees.', required: true })
  parseReason(text: string): string {
    if (text.trim() === '') throw new Error('--reason must not be empty');
    return text.trim();
  }
}

@Command({ name: 'jobs', description: 'Moderate jobs.', subCommands: [TakeDownJobCommand] })
export class JobsCommand extends CommandGroup {}
