import { describe, expect, it } from 'vitest';
import { canonicalizeSkills, extractSkills, getSkillKey, SKILLS, suggestSkills } from './skill-vocabulary.js';

describe('canonicalizeSkills', () => {
  it.each([
    [
      ['C', 'C++', 'C#', '.NET'],
      ['C', 'C++', 'C#', '.NET'],
    ],
    [['ReactJS, react.js; Node JS'], ['React', 'Node.js']],
    [['ms excel\r\ntally erp 9\n'], ['Excel', 'Tally']],
    [
      ['Good communication skills', 'Accounting Skills'],
      ['Communication', 'Accounting'],
    ],
    [['Sales & Marketing'], ['Sales and Marketing']],
    [['Cloud (AWS, Azure), sql'], ['Cloud (AWS, Azure)', 'SQL']],
    [[' , ;', ''], []],
  ])('turns %j into %j', (inputs, expected) => {
    expect(canonicalizeSkills(inputs)).toEqual(expected);
  });

  it('keeps the first spelling of an unknown skill', () => {
    expect(canonicalizeSkills([' Kathak  Dance', 'kathak dance', 'मेहंदी'])).toEqual(['Kathak Dance', 'मेहंदी']);
  });
});

describe('getSkillKey', () => {
  it('gives aliases one key', () => {
    expect(getSkillKey('ReactJS')).toBe(getSkillKey('react'));
  });

  it('gives C, C++ and C# different keys', () => {
    expect(new Set(['C', 'C++', 'C#'].map(getSkillKey)).size).toBe(3);
  });
});

describe('extractSkills', () => {
  it.each([
    ['Build services with Spring Boot, node.js and MySQL.', ['Spring Boot', 'Node.js', 'MySQL']],
    ['Languages: C/C++, R, Go', ['C', 'C++', 'R', 'Go']],
    ['We use React daily, with .NET services', ['React', '.NET']],
    ['JavaScript only', ['JavaScript']],
    ['Java, Script', ['Java']],
    ['You excel in a team, react to change and go the extra mile', []],
    ['R&D intern, Spring 2024, Vitamin C', []],
  ])('finds in %j the skills %j', (text, expected) => {
    expect(extractSkills(text)).toEqual(expected);
  });
});

describe('suggestSkills', () => {
  it('puts an exact name first', () => {
    expect(suggestSkills('java').slice(0, 3)).toEqual(['Java', 'JavaScript', 'Java EE']);
  });

  it.each([
    ['py', 'Python'],
    ['rea', 'React'],
    ['sq', 'SQL'],
    ['ex', 'Excel'],
  ])('puts the most widely used skill first for %j', (prefix, expected) => {
    expect(suggestSkills(prefix)[0]).toBe(expected);
  });

  it('suggests the canonical name for an alias', () => {
    expect(suggestSkills('k8')).toEqual(['Kubernetes']);
  });

  it('suggests nothing for a blank prefix', () => {
    expect(suggestSkills(' ')).toEqual([]);
  });
});

describe('the skill vocabulary', () => {
  it('refers only to canonical names', () => {
    const names = new Set(SKILLS.map((skill) => skill.name));
    const references = SKILLS.flatMap((skill) => [...(skill.implies ?? []), ...(skill.related ?? [])]);

    expect(references.filter((name) => !names.has(name))).toEqual([]);
  });
});
