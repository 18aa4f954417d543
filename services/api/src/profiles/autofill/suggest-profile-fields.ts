import type { ResumeSuggestionsDto } from '../dto/resume.dto.js';
import type { TextItem } from '../pdf/pdf-text.js';
import { MAX_COLLEGE_LENGTH, MAX_DEGREE_LENGTH, MAX_NAME_LENGTH } from '../profile-rules.js';
import { findEducation } from './find-education.js';
import { findName } from './find-name.js';
import { findListedSkills, findNamedSkills } from './find-skills.js';
import { splitSections } from './sections.js';
import { groupLines } from './text-lines.js';

// More than a profile holds, so that the candidate can choose among them.
const MAX_SUGGESTED_SKILL_COUNT = 40;
// Bounds the work on the main thread; a dense page has about 150 lines.
const MAX_LINE_COUNT = 600;
const MAX_LINE_LENGTH = 300;
// A glyph that the PDF maps to no character comes out as one of these.
const UNREADABLE_CHARACTER_PATTERN = /[\p{Control}\p{Surrogate}]/u;

function keepValidText(text: string | undefined, maxLength: number): string | undefined {
  return text && text.length <= maxLength && !UNREADABLE_CHARACTER_PATTERN.test(text) ? text : undefined;
}

export function suggestProfileFields(items: TextItem[]): ResumeSuggestionsDto {
  const lines = groupLines(items)
    .filter((line) => line.text.length <= MAX_LINE_LENGTH)
    .slice(0, MAX_LINE_COUNT);
  const name = findName(lines);
  const sections = splitSections(lines);
  const { degree, college, gradYear } = findEducation(sections.education);
  const skills =
    sections.skills.length > 0
      ? findListedSkills(sections.skills)
      : findNamedSkills(sections.work.map((line) => line.text).join('\n'));
  return {
    name: keepValidText(name, MAX_NAME_LENGTH),
    degree: keepValidText(degree, MAX_DEGREE_LENGTH),
    college: keepValidText(college, MAX_COLLEGE_LENGTH),
    gradYear,
    // A page's header or footer may repeat the name inside the skills section.
    skills: skills.filter((skill) => skill !== name).slice(0, MAX_SUGGESTED_SKILL_COUNT),
  };
}
