import { Module } from '@nestjs/common';
import { LeaderboardService } from './leaderboard.service.js';
import { NightlyRankService } from './nightly-rank.service.js';
import { RankingsController } from './rankings.controller.js';
import { RankingsService } from './rankings.service.js';

@Module({
  controllers: [RankingsController],
  providers: [LeaderboardService, NightlyRankService, RankingsService],
  exports: [RankingsService],
})
export class RankingsModule {}
