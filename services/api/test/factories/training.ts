import type { Track } from '../../src/common/enums.js';
import { TrainingPath } from '../../src/database/entities/index.js';
import { LabTokens } from '../../src/lab-server/lab-tokens.js';
import type { TestServer } from '../support/test-server.js';

export function getTrainingPath(server: TestServer, track: Track = 'java') {
  return server.manager.findOneByOrFail(TrainingPath, { track });
}

/** Signs what the lab server returns when every check passes. */
export function signCompletion(server: TestServer, candidate: { id: string }, path: TrainingPath, week: number) {
  const claims = { candidateId: candidate.id, pathId: path.id, week, labUrl: path.modules[week - 1].labUrl };
  return new LabTokens(server.dependencies.config.LAB_SECRET_KEY, server.clock).signToken('completion', claims);
}
