import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { Track } from '../../common/enums.js';
import { ContentImporters } from '../../content/content-importers.js';
import { type BankChanges, type BankQuestion, planBankChanges } from './bank-changes.js';
import { type LocatedQuestion, type QuestionDefinition, QuestionFileError } from './question-definition.js';
import { readBundledQuestions } from './question-files.js';

export interface ChangeOptions {
  /** Validates and reports the changes without storing them. */
  dryRun?: boolean;
}

@Injectable()
export class QuestionBankService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly contentImporters: ContentImporters,
  ) {}

  onModuleInit(): void {
    this.contentImporters.registerImporter('questions', () => this.insertBundledQuestions());
  }

  listQuestions(track?: Track, manager: EntityManager = this.dataSource.manager): Promise<BankQuestion[]> {
    return manager.query<BankQuestion[]>(
      `SELECT questions.id, track, topic, difficulty, text, code, options, correct, explanation, retired
       FROM questions JOIN question_versions ON question_versions.id = version_id
       WHERE $1::text IS NULL OR track = $1 ORDER BY questions.id`,
      [track ?? null],
    );
  }

  /** Adds or updates every question by id, or none if one is refused. */
  importQuestions(imports: LocatedQuestion[], options: ChangeOptions): Promise<BankChanges> {
    return this.editBank((manager, bank) => this.applyImports(manager, bank, imports, options));
  }

  retireQuestions(ids: string[], options: ChangeOptions): Promise<BankChanges> {
    return this.editBank((manager, bank) => {
      const unknownIds = ids.filter((id) => !bank.some((question) => question.id === id));
      if (unknownIds.length > 0) throw new QuestionFileError(unknownIds.map((id) => `Question "${id}" was not found.`));
      const imports = bank
        .filter(({ id }) => ids.includes(id))
        .map((question) => ({ location: question.id, question: { ...question, retired: true } }));
      return this.applyImports(manager, bank, imports, options);
    });
  }

  private async insertBundledQuestions(): Promise<number> {
    const bundledQuestions = await readBundledQuestions();
    return this.editBank(async (manager, bank) => {
      const storedIds = new Set(bank.map(({ id }) => id));
      const newQuestions = bundledQuestions.filter(({ id }) => !storedIds.has(id));
      await this.storeVersions(manager, newQuestions);
      return newQuestions.length;
    });
  }

  /** Runs one edit at a time. The lock does not block the reads that start a test. */
  private editBank<Result>(edit: (manager: EntityManager, bank: BankQuestion[]) => Promise<Result>): Promise<Result> {
    return this.dataSource.transaction(async (manager) => {
      await manager.query('LOCK TABLE questions IN EXCLUSIVE MODE');
      return edit(manager, await this.listQuestions(undefined, manager));
    });
  }

  private async applyImports(
    manager: EntityManager,
    bank: BankQuestion[],
    imports: LocatedQuestion[],
    { dryRun }: ChangeOptions,
  ): Promise<BankChanges> {
    const changes = planBankChanges(bank, imports);
    if (!dryRun) await this.storeVersions(manager, [...changes.added, ...changes.updated]);
    return changes;
  }

  /** Stores each definition as a new version, and makes it the question's current one. */
  private async storeVersions(manager: EntityManager, questions: QuestionDefinition[]): Promise<void> {
    await manager.query(
      `WITH definitions AS (
         SELECT * FROM json_to_recordset($1) AS definition (
           id text, track text, topic text, difficulty text, text text, code text, options text[], correct smallint,
           explanation text, retired boolean)
       ), versions AS (
         INSERT INTO question_versions (question_id, track, topic, difficulty, text, code, options, correct, explanation)
         SELECT id, track, topic, difficulty, text, code, options, correct, explanation FROM definitions
         RETURNING id, question_id
       )
       INSERT INTO questions (id, version_id, retired)
       SELECT question_id, versions.id, retired IS TRUE FROM versions JOIN definitions ON definitions.id = question_id
       ON CONFLICT (id) DO UPDATE SET version_id = excluded.version_id, retired = excluded.retired`,
      [JSON.stringify(questions)],
    );
  }
}
