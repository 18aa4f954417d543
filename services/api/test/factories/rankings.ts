import type { Track } from '../../src/common/enums.js';
import { TrackScore } from '../../src/database/entities/index.js';
import { RankingsService } from '../../src/rankings/rankings.service.js';
import { UsersService } from '../../src/users/users.service.js';
import type { TestServer } from '../support/test-server.js';

/** Sets a candidate's best test score and updates their rank, as a submission does. */
export function setBestScore(server: TestServer, candidate: { id: string }, track: Track, bestScore: number) {
  return server.manager.transaction(async (manager) => {
    await server.app.get(UsersService).lockUser(manager, candidate.id);
    await manager.upsert(
      TrackScore,
      { candidateId: candidate.id, track, bestScore, firstScore: bestScore, attemptCount: 1 },
      ['candidateId', 'track'],
    );
    return server.app.get(RankingsService).refreshPoints(manager, candidate.id);
  });
}
