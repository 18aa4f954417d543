import { Command, CommandRunner, SubCommand } from 'nest-commander';
import { CommandGroup } from '../common/console/command-group.js';
import { SuspensionsService } from '../moderation/suspensions.service.js';

@SubCommand({
  name: 'suspend',
  arguments: '<email>',
  description: 'Sign an account out, block its sign-in, close its jobs, and hide it from the leaderboard and search.',
})
class SuspendAccountCommand extends CommandRunner {
  constructor(private readonly suspensionsService: SuspensionsService) {
    super();
  }

  async run([email]: string[]): Promise<void> {
    const closedJobCount = await this.suspensionsService.suspendAccount(email);
    console.log(`Suspended the account. Jobs closed: ${closedJobCount}`);
  }
}

@SubCommand({ name: 'restore', arguments: '<email>', description: 'End a suspension. Closed jobs stay closed.' })
class RestoreAccountCommand extends CommandRunner {
  constructor(private readonly suspensionsService: SuspensionsService) {
    super();
  }

  async run([email]: string[]): Promise<void> {
    await this.suspensionsService.restoreAccount(email);
    console.log('Restored the account.');
  }
}

@Command({
  name: 'accounts',
  description: 'Moderate accounts.',
  subCommands: [SuspendAccountCommand, RestoreAccountCommand],
})
export class AccountsCommand extends CommandGroup {}
