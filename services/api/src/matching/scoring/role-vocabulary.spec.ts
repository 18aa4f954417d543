import { describe, expect, it } from 'vitest';
import { SKILLS } from '../../skills/skill-vocabulary.js';
import { analyzeJob } from './job-analysis.js';
import { DEGREES, ROLES } from './role-vocabulary.js';

describe('the role vocabulary', () => {
  it('defines every role that a skill, degree or role refers to', () => {
    const references = [
      ...SKILLS.flatMap((skill) => skill.roles ?? []),
      ...DEGREES.flatMap((degree) => Object.keys(degree.roles)),
      ...ROLES.flatMap((role) => Object.keys(role.transfersTo)),
    ];

    expect(new Set(references)).toEqual(new Set(ROLES.map((role) => role.id)));
  });

  it.each([
    ['Talent Acquisition Executive', ['Communication'], 'hr'],
    ['Staff Nurse', ['English'], 'healthcare'],
    ['QA Engineer', ['Selenium'], 'testing'],
    ['Quality Engineer', ['FMEA'], 'quality'],
    ['Graduate Trainee', ['STAAD.Pro', 'Surveying'], 'civil'],
  ])('reads the title %j with the skills %j as %j', (title, skills, expected) => {
    const { attributes } = analyzeJob({ title, skills, description: '', location: '', remote: false });

    expect(ROLES[attributes.mainRole].id).toBe(expected);
  });
});
