import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { TRACKS } from '../../src/common/enums.js';
import { Enrollment, TrainingPath } from '../../src/database/entities/index.js';
import { NightlyRankService } from '../../src/rankings/nightly-rank.service.js';
import { RankingsService } from '../../src/rankings/rankings.service.js';
import { setBestScore } from '../factories/rankings.js';
import { createCandidate } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function clearScores() {
  return server.manager.query(
    'TRUNCATE track_scores, enrollments, training_paths, rank_standings, rank_point_counts, rank_entries',
  );
}

function createCandidates(count) {
  return Promise.all(Array.from({ length: count }, () => createCandidate(server)));
}

async function getLeaderboard(candidate, track = 'overall') {
  return (await candidate.client.get('/leaderboard').query({ track }).expect(200)).body;
}

async function getRankSummary(candidate, track = 'overall') {
  return (await candidate.client.get('/me/rank').query({ track }).expect(200)).body;
}

function recomputeRanks() {
  return server.app.get(NightlyRankService).recomputeRanks();
}

beforeEach(clearScores);

describe('leaderboard', () => {
  it('leaves a candidate with zero points unranked', async () => {
    const candidate = await createCandidate(server);
    await setBestScore(server, candidate, 'java', 0);

    expect(await getLeaderboard(candidate)).toEqual({ items: [], ownEntry: null });
  });

  it('shows first name and last initial, and highlights Pro', async () => {
    const candidate = await createCandidate(server, { name: 'Ananya Rao', plan: 'pro' });
    await setBestScore(server, candidate, 'java', 85);

    expect((await getLeaderboard(candidate)).items).toEqual([
      { rank: 1, points: 85, name: 'Ananya R.', highlighted: true, isOwn: true },
    ]);
  });

  it('counts only that track on a track leaderboard', async () => {
    const candidate = await createCandidate(server);
    await setBestScore(server, candidate, 'java', 85);
    await setBestScore(server, candidate, 'react', 40);

    expect((await getLeaderboard(candidate, 'react')).ownEntry).toEqual({ rank: 1, points: 40 });
  });

  it('lists 100 candidates and still ranks the 101st', async () => {
    const [lastCandidate, ...leaders] = await createCandidates(101);
    await Promise.all(leaders.map((leader) => setBestScore(server, leader, 'java', 90)));
    await setBestScore(server, lastCandidate, 'java', 5);

    const { items, ownEntry } = await getLeaderboard(lastCandidate);

    expect({ itemCount: items.length, ownRank: ownEntry.rank }).toEqual({ itemCount: 100, ownRank: 101 });
  });

  it('moves others up when a candidate is removed', async () => {
    const [leader, candidate] = await createCandidates(2);
    await setBestScore(server, leader, 'java', 90);
    await setBestScore(server, candidate, 'java', 50);

    await server.app.get(RankingsService).removeCandidate(server.manager, leader.id);

    expect((await getLeaderboard(candidate)).ownEntry.rank).toBe(1);
  });

  it('ranks like a full sort, with ties going to the earlier total', async () => {
    const candidates = await createCandidates(6);
    const scoreUpdate = fc.record({
      index: fc.nat(5),
      track: fc.constantFrom('java', 'react'),
      score: fc.constantFrom(0, 20, 40, 60),
      // Ties are counted by week, so some must span weeks.
      delaySeconds: fc.constantFrom(1, 3 * 24 * 3600),
    });

    const property = fc.asyncProperty(fc.array(scoreUpdate, { minLength: 5, maxLength: 25 }), async (updates) => {
      await clearScores();
      const models = candidates.map(() => ({ java: 0, react: 0, reachedAtStep: 0 }));
      for (const [step, { index, track, score, delaySeconds }] of updates.entries()) {
        if (models[index][track] !== score) Object.assign(models[index], { [track]: score, reachedAtStep: step });
        server.clock.advanceSeconds(delaySeconds);
        await setBestScore(server, candidates[index], track, score);
      }
      const sortedModels = models
        .filter((model) => model.java + model.react > 0)
        .sort(
          (left, right) =>
            right.java + right.react - left.java - left.react || left.reachedAtStep - right.reachedAtStep,
        );

      const leaderboards = await Promise.all(candidates.map((candidate) => getLeaderboard(candidate)));

      expect(leaderboards.map(({ ownEntry }) => ownEntry?.rank ?? 0)).toEqual(
        models.map((model) => sortedModels.indexOf(model) + 1),
      );
    });
    await fc.assert(property, { seed: 20270110, numRuns: 15 });
  });

  it('gives each candidate a distinct rank after concurrent updates', async () => {
    const candidates = await createCandidates(20);

    await Promise.all(
      candidates.flatMap((candidate, index) =>
        TRACKS.map((track, trackIndex) => setBestScore(server, candidate, track, 5 + 5 * ((index + trackIndex) % 3))),
      ),
    );

    const ranks = await Promise.all(
      candidates.map(async (candidate) => (await getLeaderboard(candidate)).ownEntry.rank),
    );
    expect(ranks.sort((left, right) => left - right)).toEqual(candidates.map((_, index) => index + 1));
  });
});

describe('rank summary', () => {
  it('breaks points down by source', async () => {
    const candidate = await createCandidate(server);
    const path = await server.manager.save(TrainingPath, {
      track: 'java',
      title: 'Java',
      description: '',
      monthTitles: [],
      modules: [],
    });
    const labsDone = Array.from({ length: 24 }, (_, index) => index + 1);
    await server.manager.insert(Enrollment, {
      candidateId: candidate.id,
      pathId: path.id,
      state: 'completed',
      labsDone,
      startedAt: new Date(),
    });
    await setBestScore(server, candidate, 'java', 85);

    expect(await getRankSummary(candidate)).toMatchObject({
      standing: { points: 525 },
      breakdown: [
        { source: 'tests', points: 85 },
        { source: 'assessment', points: 0 },
        { source: 'labs', points: 240 },
        { source: 'paths', points: 200 },
      ],
    });
  });

  it('suggests the step that can add the most points', async () => {
    const candidate = await createCandidate(server);
    for (const track of TRACKS) await setBestScore(server, candidate, track, 80);

    expect((await getRankSummary(candidate)).nextStep).toEqual({ source: 'assessment', track: null, points: 50 });
  });
});

describe('nightly task', () => {
  it('dates the snapshot in the configured time zone', async () => {
    const candidate = await createCandidate(server);
    await setBestScore(server, candidate, 'java', 85);
    server.clock.setTime(new Date('2026-03-10T00:05:00+05:30'));
    await recomputeRanks();
    server.clock.setTime(new Date('2026-03-11T09:00:00+05:30'));

    expect((await getRankSummary(candidate)).history).toEqual([
      { date: '2026-03-10', rank: 1, points: 85 },
      { date: '2026-03-11', rank: 1, points: 85 },
    ]);
  });

  it('restores standings that differ from their sources', async () => {
    const candidate = await createCandidate(server);
    await setBestScore(server, candidate, 'java', 85);
    await server.manager.query('UPDATE rank_standings SET points = 5');

    await recomputeRanks();

    expect((await getLeaderboard(candidate)).ownEntry).toEqual({ rank: 1, points: 85 });
  });

  it('repairs a wrong count once when two runs overlap', async () => {
    const [leader, candidate] = await createCandidates(2);
    await setBestScore(server, leader, 'java', 90);
    await setBestScore(server, candidate, 'java', 50);
    await server.manager.query('UPDATE rank_point_counts SET candidate_count = 7');

    await Promise.all([recomputeRanks(), recomputeRanks()]);

    expect((await getLeaderboard(candidate)).ownEntry.rank).toBe(2);
  });
});
