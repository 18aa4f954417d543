import { Command, CommandRunner, SubCommand } from 'nest-commander';
import { CommandGroup } from '../common/console/command-group.js';
import { SuspensionsService } from '../moderation/suspensions.service.js';

@SubCommand({
  name: 'suspend',
  arguments: '<email>',
  description:
    'Sign an account out, block its mailbox, close its jobs, withdraw its applications, and hide it from lists.',
})
class SuspendAccountCommand extends CommandRunner {
  constructor(private readonly suspensionsService: SuspensionsService) {
    super();
  }

  async run([email]: string[]): Promise<void> {
    const { closedJobCount, withdrawnApplicationCount } = await this.suspensionsService.suspendAccount(email);
    console.log(
      `Suspended the account. Jobs closed: ${closedJobCount}. Applications withdrawn: ${withdrawnApplicationCount}.`,
    );
  }
}

@SubCommand({
  name: 'restore',
  arguments: '<email>',
  description: 'End a suspension, also of a deleted account. Jobs stay closed and applications stay withdrawn.',
})
class RestoreAccountCommand extends CommandRunner {
  constructor(private readonly suspensionsService: SuspensionsService) {
    super();
  }

  async run([email]: string[]): Promise<void> {
    const hasAccount = await this.suspensionsService.restoreAccount(email);
    console.log(hasAccount ? 'Restored the account.' : 'This email has no account. Its mailbox can register again.');
  }
}

@Command({
  name: 'accounts',
  description: 'Moderate accounts.',
  subCommands: [SuspendAccountCommand, RestoreAccountCommand],
})
export class AccountsCommand extends CommandGroup {}
