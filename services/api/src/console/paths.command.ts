import { readFile } from 'node:fs/promises';
import { Command, CommandRunner, Option, SubCommand } from 'nest-commander';
import { parse, stringify } from 'yaml';
import { CommandGroup } from '../common/console/command-group.js';
import { PathEditorService } from '../training/path-editor.service.js';

@SubCommand({ name: 'list', description: 'List the training paths.' })
class ListPathsCommand extends CommandRunner {
  constructor(private readonly pathEditor: PathEditorService) {
    super();
  }

  async run(): Promise<void> {
    for (const { track, title } of await this.pathEditor.listDefinitions()) console.log(`${track.padEnd(13)}${title}`);
  }
}

@SubCommand({
  name: 'show',
  arguments: '<track>',
  description: 'Print a path and its modules as YAML, in the format of "paths import".',
})
class ShowPathCommand extends CommandRunner {
  constructor(private readonly pathEditor: PathEditorService) {
    super();
  }

  async run([track]: string[]): Promise<void> {
    console.log(stringify(await this.pathEditor.getDefinition(track)));
  }
}

@SubCommand({
  name: 'import',
  arguments: '<file>',
  description: "Create or replace a track's path from a YAML or JSON file.",
})
class ImportPathCommand extends CommandRunner {
  constructor(private readonly pathEditor: PathEditorService) {
    super();
  }

  async run([filePath]: string[]): Promise<void> {
    const track = await this.pathEditor.saveDefinition(parse(await readFile(filePath, 'utf8')));
    console.log(`Saved the ${track} path.`);
  }
}

interface EditOptions {
  title?: string;
  description?: string;
  labUrl?: string;
}

@SubCommand({ name: 'edit', arguments: '<track> [week]', description: 'Edit a path, or one of its weeks.' })
class EditPathCommand extends CommandRunner {
  constructor(private readonly pathEditor: PathEditorService) {
    super();
  }

  async run([track, week]: (string | undefined)[], options: EditOptions): Promise<void> {
    if (Object.keys(options).length === 0) throw new Error('Pass --title, --description or --lab-url');
    const definition = await this.pathEditor.getDefinition(String(track));
    const editedItem = week === undefined ? definition : definition.modules[Number(week) - 1];
    if (!editedItem) throw new Error(`Week "${week}" is not between 1 and ${definition.modules.length}`);
    Object.assign(editedItem, options);
    await this.pathEditor.saveDefinition(definition);
    console.log(`Saved the ${track} path.`);
  }

  @Option({ flags: '--title <title>', description: 'The title of the path or the week.' })
  parseTitle(title: string): string {
    return title;
  }

  @Option({ flags: '--description <description>', description: 'The description of the path.' })
  parseDescription(description: string): string {
    return description;
  }

  @Option({ flags: '--lab-url <url>', description: 'The lab of the week: /labs/<track>/<directory>.' })
  parseLabUrl(labUrl: string): string {
    return labUrl;
  }
}

@Command({
  name: 'paths',
  description: 'Manage the training paths.',
  subCommands: [ListPathsCommand, ShowPathCommand, ImportPathCommand, EditPathCommand],
})
export class PathsCommand extends CommandGroup {}
