import { getCityKeys } from '../../skills/city-vocabulary.js';
import { getSkillKey, SKILLS } from '../../skills/skill-vocabulary.js';
import { analyzeJob } from './job-analysis.js';
import type { MatchJob } from './match-inputs.js';

export const MAX_JOB_SKILLS = 15;

export const Column = {
  primaryRole: 0,
  primaryRoleShare: 1,
  secondaryRole: 2,
  secondaryRoleShare: 3,
  seniority: 4,
  remote: 5,
  locationId: 6,
  skillCount: 7,
  genericSkillCount: 8,
  firstSkillId: 9,
} as const;

const ROW_WIDTH = Column.firstSkillId + MAX_JOB_SKILLS;

const KNOWN_SKILL_IDS = new Map(SKILLS.map((skill, skillId) => [getSkillKey(skill.name), skillId]));

export function isGenericSkill(skillId: number): boolean {
  return SKILLS.at(skillId)?.generic === true;
}

function getOrAssignId(ids: Map<string, number>, key: string, firstId: number): number {
  const id = ids.get(key) ?? firstId + ids.size;
  ids.set(key, id);
  return id;
}

/**
 * The features of jobs as rows of integers in one array, so that scoring every job is a scan with table lookups.
 * The id of a known skill is its index in `SKILLS`; other skills get the ids after those.
 */
export class JobTable {
  private cells = new Int32Array(ROW_WIDTH);

  private readonly unknownSkillIds = new Map<string, number>();
  private readonly locationIds = new Map<string, number>();
  private readonly locationIdsByCityKey = new Map<string, Set<number>>();

  get skillIdCount(): number {
    return SKILLS.length + this.unknownSkillIds.size;
  }

  setRow(row: number, job: MatchJob): void {
    const skillIds = [...new Set(job.skills.map((name) => this.registerSkill(name)))].slice(0, MAX_JOB_SKILLS);
    const analysis = analyzeJob(job);
    const offset = row * ROW_WIDTH;
    this.ensureCapacity(offset + ROW_WIDTH);
    this.cells[offset + Column.primaryRole] = analysis.primaryRole;
    this.cells[offset + Column.primaryRoleShare] = analysis.primaryRoleShare;
    this.cells[offset + Column.secondaryRole] = analysis.secondaryRole;
    this.cells[offset + Column.secondaryRoleShare] = analysis.secondaryRoleShare;
    this.cells[offset + Column.seniority] = analysis.seniority;
    this.cells[offset + Column.remote] = Number(job.remote);
    this.cells[offset + Column.locationId] = this.registerLocation(job.location);
    this.cells[offset + Column.skillCount] = skillIds.length;
    this.cells[offset + Column.genericSkillCount] = skillIds.filter(isGenericSkill).length;
    this.cells.set(skillIds, offset + Column.firstSkillId);
  }

  getCell(row: number, column: number): number {
    return this.cells[row * ROW_WIDTH + column];
  }

  getSkillIds(row: number): number[] {
    const offset = row * ROW_WIDTH + Column.firstSkillId;
    return [...this.cells.subarray(offset, offset + this.getCell(row, Column.skillCount))];
  }

  /** Sums `valuesBySkillId` over the skills of the job in `row`. */
  sumSkillValues(row: number, valuesBySkillId: Float64Array): number {
    const { cells } = this;
    const start = row * ROW_WIDTH + Column.firstSkillId;
    const end = start + this.getCell(row, Column.skillCount);
    let sum = 0;
    for (let index = start; index < end; index++) sum += valuesBySkillId[cells[index]];
    return sum;
  }

  findSkillId(name: string): number | undefined {
    const key = getSkillKey(name);
    return KNOWN_SKILL_IDS.get(key) ?? this.unknownSkillIds.get(key);
  }

  /** Returns, by location id, 1 for each location that shares a city with `location`. */
  markLocations(location: string): Uint8Array {
    const marks = new Uint8Array(this.locationIds.size);
    for (const cityKey of getCityKeys(location)) {
      for (const locationId of this.locationIdsByCityKey.get(cityKey) ?? []) marks[locationId] = 1;
    }
    return marks;
  }

  private registerSkill(name: string): number {
    return this.findSkillId(name) ?? getOrAssignId(this.unknownSkillIds, getSkillKey(name), SKILLS.length);
  }

  private registerLocation(location: string): number {
    const cityKeys = getCityKeys(location);
    const locationId = getOrAssignId(this.locationIds, cityKeys.join(), 0);
    for (const cityKey of cityKeys) {
      this.locationIdsByCityKey.set(
        cityKey,
        (this.locationIdsByCityKey.get(cityKey) ?? new Set<number>()).add(locationId),
      );
    }
    return locationId;
  }

  private ensureCapacity(cellCount: number): void {
    if (cellCount <= this.cells.length) return;
    const cells = new Int32Array(2 * cellCount);
    cells.set(this.cells);
    this.cells = cells;
  }
}
