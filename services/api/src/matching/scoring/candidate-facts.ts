import type { Track } from '../../common/enums.js';
import { WEEKS_PER_PATH } from '../../rankings/rank-points.js';
import { extractSkills, findSkill, getSkillKey } from '../../skills/skill-vocabulary.js';
import { readVocabularyFile } from '../../skills/vocabulary-files.js';
import type { MatchCandidate } from './match-inputs.js';
import { getRolesOfDegree, getRolesOfFreeText, getRolesOfSkills, type RoleVector } from './role-vocabulary.js';

interface TrackVocabulary {
  id: Track;
  label: string;
  /** The skills that the track's tests and labs prove; the first one names its roles. */
  skills: string[];
}

export interface TrackResult extends TrackVocabulary {
  testScore: number;
  labCount: number;
  /** From 0 to 1. */
  proof: number;
}

// Guessing among four options scores 25.
const CHANCE_TEST_SCORE = 25;

export const TRACK_VOCABULARY: readonly TrackVocabulary[] = readVocabularyFile<TrackVocabulary>('tracks.json');

/** Combines two independent pieces of evidence from 0 to 1; the result is at least as large as either. */
export function combineEvidence(first: number, second: number): number {
  return 1 - (1 - first) * (1 - second);
}

function getTrackResult(candidate: MatchCandidate, { id, label, skills }: TrackVocabulary): TrackResult {
  const testScore = candidate.testScores[id] ?? 0;
  const labCount = candidate.labCounts[id] ?? 0;
  const testProof = Math.max(0, testScore - CHANCE_TEST_SCORE) / (100 - CHANCE_TEST_SCORE);
  const proof = combineEvidence(testProof, Math.min(1, labCount / WEEKS_PER_PATH));
  return { id, label, skills, testScore, labCount, proof };
}

/** What the vocabulary reads in a profile. Each fact is computed on first use, because a reason needs only a few. */
export class CandidateFacts {
  private readonly cache: { -readonly [Name in keyof CandidateFacts]?: CandidateFacts[Name] } = {};

  constructor(readonly candidate: MatchCandidate) {}

  /** The tracks with a test or lab that proves something, the strongest proof first. */
  get trackResults(): TrackResult[] {
    return (this.cache.trackResults ??= TRACK_VOCABULARY.map((track) => getTrackResult(this.candidate, track))
      .filter((result) => result.proof > 0)
      .sort((left, right) => right.proof - left.proof));
  }

  /** The listed skills, each once. */
  get skillsByKey(): Map<string, string> {
    return (this.cache.skillsByKey ??= new Map(this.candidate.skills.map((name) => [getSkillKey(name), name])));
  }

  /** The canonical names of the listed skills that the vocabulary has. */
  get knownSkills(): string[] {
    return (this.cache.knownSkills ??= this.candidate.skills
      .map((name) => findSkill(name)?.name)
      .filter((name) => name !== undefined));
  }

  get bioSkills(): string[] {
    return (this.cache.bioSkills ??= extractSkills(this.candidate.bio));
  }

  get degreeRoles(): RoleVector {
    return (this.cache.degreeRoles ??= getRolesOfDegree(this.candidate.degree));
  }

  get skillRoles(): RoleVector {
    return (this.cache.skillRoles ??= getRolesOfSkills([...this.skillsByKey.values()]));
  }

  get bioRoles(): RoleVector {
    return (this.cache.bioRoles ??= getRolesOfFreeText(this.candidate.bio, this.bioSkills));
  }
}
