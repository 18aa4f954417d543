import { getCityKeys } from '../../skills/city-vocabulary.js';
import { findSkill, getSkillKey } from '../../skills/skill-vocabulary.js';
import { InvertedIndex } from './inverted-index.js';
import { analyzeJob } from './job-analysis.js';
import type { MatchJob } from './match-inputs.js';

export const Column = {
  primaryRole: 0,
  primaryRoleShare: 1,
  secondaryRole: 2,
  secondaryRoleShare: 3,
  seniority: 4,
  remote: 5,
  skillCount: 6,
  genericSkillCount: 7,
  titleSkillCount: 8,
} as const;

const ROW_WIDTH = Object.keys(Column).length;

/** The precomputed features of jobs, laid out so that scoring every job is one pass over typed arrays. */
export class JobTable {
  readonly skills = new InvertedIndex();
  readonly titleSkills = new InvertedIndex();
  readonly cities = new InvertedIndex();

  private cells = new Uint8Array(ROW_WIDTH);

  /** Replaces an existing row, or appends the row after the last one. */
  setRow(row: number, job: MatchJob): void {
    const skillKeys = [...new Set(job.skills.map(getSkillKey))];
    const { titleSkills, ...analysis } = analyzeJob(job);
    this.skills.setKeys(row, skillKeys);
    this.titleSkills.setKeys(row, titleSkills.map(getSkillKey));
    this.cities.setKeys(row, getCityKeys(job.location));
    this.setCells(row, {
      ...analysis,
      remote: Number(job.remote),
      skillCount: skillKeys.length,
      genericSkillCount: skillKeys.filter((key) => findSkill(key)?.generic).length,
      titleSkillCount: titleSkills.length,
    });
  }

  getCell(row: number, column: number): number {
    return this.cells[row * ROW_WIDTH + column];
  }

  private setCells(row: number, values: Record<keyof typeof Column, number>): void {
    const offset = row * ROW_WIDTH;
    if (offset >= this.cells.length) {
      const grownCells = new Uint8Array(2 * offset);
      grownCells.set(this.cells);
      this.cells = grownCells;
    }
    for (const [name, column] of Object.entries(Column))
      this.cells[offset + column] = values[name as keyof typeof Column];
  }
}
