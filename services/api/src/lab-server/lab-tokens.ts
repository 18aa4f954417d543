import { addSeconds } from 'date-fns';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Clock } from '../common/clock.js';

/** The API signs `access` tokens for the lab server, which signs `completion` tokens for the API. */
export const LAB_TOKEN_LIFETIME_SECONDS = { access: 2 * 3600, completion: 24 * 3600 };
type LabTokenType = keyof typeof LAB_TOKEN_LIFETIME_SECONDS;

const ALGORITHM = 'HS256';

export interface LabClaims {
  candidateId: string;
  pathId: string;
  week: number;
  labUrl: string;
}

export class LabTokens {
  private readonly key: Uint8Array;

  constructor(
    secret: string,
    private readonly clock: Clock,
  ) {
    this.key = Buffer.from(secret);
  }

  signToken(type: LabTokenType, claims: LabClaims): Promise<string> {
    return new SignJWT({ ...claims })
      .setProtectedHeader({ alg: ALGORITHM })
      .setAudience(type)
      .setExpirationTime(addSeconds(this.clock.now(), LAB_TOKEN_LIFETIME_SECONDS[type]))
      .sign(this.key);
  }

  /** Returns null if `token` is malformed, forged, expired or not of `type`. */
  async verifyToken(type: LabTokenType, token: string): Promise<LabClaims | null> {
    try {
      const options = { algorithms: [ALGORITHM], audience: type, currentDate: this.clock.now() };
      const { payload } = await jwtVerify<LabClaims>(token, this.key, options);
      const { candidateId, pathId, week, labUrl } = payload;
      return { candidateId, pathId, week, labUrl };
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;
      throw error;
    }
  }
}
