import { describe, expect, it } from 'vitest';
import { TRACKS } from '../../common/enums.js';
import { findSkill } from '../../skills/skill-vocabulary.js';
import { loadAllLabs, loadPathContent, loadTrackLabs } from './training-content.js';

const CODE_BLOCK_PATTERN = /^```[^]*?^```/gm;

it.each(TRACKS)('has a six-month %s path with a module for each of 24 weeks', (track) => {
  expect(loadPathContent(track).months).toHaveLength(6);
  expect(loadTrackLabs(track).map((lab) => lab.week)).toEqual(Array.from({ length: 24 }, (_, index) => index + 1));
});

describe.each(loadAllLabs())('$url', (lab) => {
  it('has a lesson of 300 to 600 words with a worked example', () => {
    const wordCount = lab.lesson.replaceAll(CODE_BLOCK_PATTERN, '').match(/\S*\w\S*/g)?.length;

    expect(lab.lesson).toMatch(CODE_BLOCK_PATTERN);
    expect(wordCount).toBeGreaterThanOrEqual(300);
    expect(wordCount).toBeLessThanOrEqual(600);
  });

  it('has at least three checks with distinct names', () => {
    expect(new Set(lab.checks.map((check) => check.name)).size).toBeGreaterThanOrEqual(3);
  });

  it('names its skills canonically', () => {
    expect(lab.skills.map((skill) => findSkill(skill)?.name)).toEqual(lab.skills);
  });
});
