import { Command, CommandRunner, Option, SubCommand } from 'nest-commander';
import { CommandGroup } from '../common/console/command-group.js';
import { type Track, TRACKS } from '../common/enums.js';
import type { BankChanges } from '../mock-tests/question-bank/bank-changes.js';
import { type ChangeOptions, QuestionBankService } from '../mock-tests/question-bank/question-bank.service.js';
import { trackSchema } from '../mock-tests/question-bank/question-definition.js';
import { readQuestionFile, writeQuestionFile } from '../mock-tests/question-bank/question-files.js';

const TRACK_OPTION = { flags: '--track <track>', description: `Only this track: ${TRACKS.join(', ')}.` };
const DRY_RUN_OPTION = { flags: '--dry-run', description: 'Validate and print the changes without storing them.' };

interface TrackOptions {
  track?: Track;
}

function parseTrackName(name: string): Track {
  const { data: track } = trackSchema.safeParse(name);
  if (!track) throw new Error(`Track "${name}" is not one of ${TRACKS.join(', ')}`);
  return track;
}

function printChanges({ added, updated, unchangedCount }: BankChanges, { dryRun }: ChangeOptions): void {
  for (const { id } of added) console.log(`add     ${id}`);
  for (const { id, retired } of updated) console.log(`update  ${id}${retired ? ' (retired)' : ''}`);
  console.log(`${added.length} added, ${updated.length} updated, ${unchangedCount} unchanged.`);
  if (dryRun) console.log('Dry run: nothing was changed.');
}

@SubCommand({ name: 'list', description: 'List the questions, including retired ones.' })
class ListQuestionsCommand extends CommandRunner {
  constructor(private readonly questionBank: QuestionBankService) {
    super();
  }

  async run(_arguments: string[], { track }: TrackOptions): Promise<void> {
    const questions = await this.questionBank.listQuestions(track);
    for (const { id, retired, difficulty, topic, text } of questions) {
      const state = retired ? 'retired' : 'active';
      console.log(
        [id.padEnd(15), state.padEnd(7), difficulty.padEnd(6), topic.padEnd(16), text.replace(/\s+/g, ' ')].join('  '),
      );
    }
    console.log(`${questions.length} questions.`);
  }

  @Option(TRACK_OPTION)
  parseTrack(name: string): Track {
    return parseTrackName(name);
  }
}

@SubCommand({
  name: 'export',
  arguments: '<file>',
  description: 'Write the questions to a .csv or .json file that "questions import" reads.',
})
class ExportQuestionsCommand extends CommandRunner {
  constructor(private readonly questionBank: QuestionBankService) {
    super();
  }

  async run([filePath]: string[], { track }: TrackOptions): Promise<void> {
    const questions = await this.questionBank.listQuestions(track);
    await writeQuestionFile(filePath, questions);
    console.log(`Wrote ${questions.length} questions to ${filePath}.`);
  }

  @Option(TRACK_OPTION)
  parseTrack(name: string): Track {
    return parseTrackName(name);
  }
}

@SubCommand({
  name: 'import',
  arguments: '<file>',
  description: 'Add or update questions by id from a .csv or .json file. One invalid row stops the whole import.',
})
class ImportQuestionsCommand extends CommandRunner {
  constructor(private readonly questionBank: QuestionBankService) {
    super();
  }

  async run([filePath]: string[], options: ChangeOptions): Promise<void> {
    printChanges(await this.questionBank.importQuestions(await readQuestionFile(filePath), options), options);
  }

  @Option(DRY_RUN_OPTION)
  parseDryRun(): boolean {
    return true;
  }
}

@SubCommand({
  name: 'retire',
  arguments: '<ids...>',
  description: 'Stop serving questions. Past and open attempts keep them.',
})
class RetireQuestionsCommand extends CommandRunner {
  constructor(private readonly questionBank: QuestionBankService) {
    super();
  }

  async run(ids: string[], options: ChangeOptions): Promise<void> {
    const lowerCaseIds = ids.map((id) => id.toLowerCase());
    printChanges(await this.questionBank.retireQuestions(lowerCaseIds, options), options);
  }

  @Option(DRY_RUN_OPTION)
  parseDryRun(): boolean {
    return true;
  }
}

@Command({
  name: 'questions',
  description: 'Manage the mock test questions.',
  subCommands: [ListQuestionsCommand, ExportQuestionsCommand, ImportQuestionsCommand, RetireQuestionsCommand],
})
export class QuestionsCommand extends CommandGroup {}
