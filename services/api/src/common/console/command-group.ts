import { CommandRunner } from 'nest-commander';

/** A command that only groups subcommands. Without one, it prints its help and fails. */
export abstract class CommandGroup extends CommandRunner {
  async run(): Promise<void> {
    this.command.help({ error: true });
  }
}
