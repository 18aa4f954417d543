import { Injectable } from '@nestjs/common';

/** Inserts the records of content/ that the database lacks, and returns how many. */
type ImportFunction = () => Promise<number>;

export interface ContentImportResult {
  name: string;
  insertedCount: number;
}

@Injectable()
export class ContentImporters {
  private readonly importFunctions = new Map<string, ImportFunction>();

  registerImporter(name: string, importFunction: ImportFunction): void {
    this.importFunctions.set(name, importFunction);
  }

  async importContent(): Promise<ContentImportResult[]> {
    const results: ContentImportResult[] = [];
    for (const [name, importFunction] of this.importFunctions) {
      results.push({ name, insertedCount: await importFunction() });
    }
    return results;
  }
}
