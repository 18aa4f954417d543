import { Command, CommandRunner, SubCommand } from 'nest-commander';
import { ContentImporters } from '../content/content-importers.js';
import { CommandGroup } from '../common/console/command-group.js';

@SubCommand({ name: 'import', description: 'Insert what is new in content/. Never overwrites an existing record.' })
class ImportContentCommand extends CommandRunner {
  constructor(private readonly contentImporters: ContentImporters) {
    super();
  }

  async run(): Promise<void> {
    for (const { name, insertedCount } of await this.contentImporters.importContent()) {
      console.log(`${name}: ${insertedCount} inserted`);
    }
  }
}

@Command({
  name: 'content',
  description: 'Manage the content that ships with the server.',
  subCommands: [ImportContentCommand],
})
export class ContentCommand extends CommandGroup {}
