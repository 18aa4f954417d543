import { extractSkills } from '../../skills/skill-vocabulary.js';
import type { ResumeSuggestionsDto } from '../dto/resume.dto.js';
import type { TextItem } from '../pdf/pdf-text.js';
import { MAX_SKILL_COUNT } from '../profile-rules.js';

export function suggestProfileFields(items: TextItem[]): ResumeSuggestionsDto {
  return { skills: extractSkills(items.map((item) => item.text).join('\n')).slice(0, MAX_SKILL_COUNT) };
}
