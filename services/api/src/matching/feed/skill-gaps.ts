import { getImpliedSkills } from '../../skills/skill-relations.js';
import { canonicalizeSkills, findSkill } from '../../skills/skill-vocabulary.js';
import type { JobTable } from '../scoring/job-analysis.js';
import type { RankedRow } from '../scoring/row-ranking.js';

export interface SkillDemand {
  name: string;
  /** The matches that ask for the skill. */
  jobs: RankedRow[];
}

/**
 * Ranks the specific skills that `bestMatches` ask for and the candidate lacks. A skill counts by the share of each
 * job's skills that it would add, and for more where the match is already good.
 */
export function rankMissingSkills(ownSkills: string[], bestMatches: RankedRow[], table: JobTable): SkillDemand[] {
  const ownNames = canonicalizeSkills(ownSkills);
  const knownNames = new Set([...ownNames, ...ownNames.flatMap(getImpliedSkills)]);
  const demands = new Map<string, SkillDemand & { value: number }>();
  for (const job of bestMatches.filter(({ score }) => score > 0)) {
    const skillKeys = table.skills.getKeys(job.row);
    for (const { name, generic, broad } of skillKeys.flatMap((key) => findSkill(key) ?? [])) {
      if (generic || broad || knownNames.has(name)) continue;
      const { jobs, value } = demands.get(name) ?? { jobs: [], value: 0 };
      demands.set(name, { name, jobs: [...jobs, job], value: value + job.score / skillKeys.length });
    }
  }
  return [...demands.values()].sort((left, right) => right.value - left.value);
}
