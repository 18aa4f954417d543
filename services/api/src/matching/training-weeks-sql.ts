import type { SkillTrainingWeekDto } from './dto/missing-skill.dto.js';

export interface SkillTrainingWeekRow extends SkillTrainingWeekDto {
  skill: string;
}

/**
 * Returns an SQL query for the `SkillTrainingWeekRow` of each skill that a path teaches: its first week in the path
 * that gives it the most weeks. `skillNames` is an SQL expression for an array of canonical names.
 */
export function buildTrainingWeeksSql(skillNames: string): string {
  return `
    SELECT DISTINCT ON (skill) skill, path.id AS "pathId", path.track, path.title AS "pathTitle", module.week, module.title
    FROM training_paths path,
      jsonb_to_recordset(path.modules) AS module (week int, title text, skills text[]),
      unnest(module.skills) AS skill
    WHERE skill = ANY(${skillNames})
    ORDER BY skill, count(*) OVER (PARTITION BY skill, path.id) DESC, module.week, path.track`;
}

export function findTrainingWeek(rows: SkillTrainingWeekRow[], skillName: string): SkillTrainingWeekDto | null {
  const row = rows.find(({ skill }) => skill === skillName);
  return row
    ? { pathId: row.pathId, track: row.track, pathTitle: row.pathTitle, week: row.week, title: row.title }
    : null;
}
