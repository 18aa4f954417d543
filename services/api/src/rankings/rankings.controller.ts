import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse, ApiTags } from '@nestjs/swagger';
import { CurrentUser, RequireRole, type SessionUser } from '../common/access.js';
import { LeaderboardDto, RankSummaryDto, RankTrackQueryDto } from './dto/rankings.dto.js';
import { LeaderboardService } from './leaderboard.service.js';

@ApiTags('rankings')
@RequireRole('candidate')
@Controller()
export class RankingsController {
  constructor(private readonly leaderboardService: LeaderboardService) {}

  @Get('leaderboard')
  @ApiOkResponse({ type: LeaderboardDto })
  getLeaderboard(@CurrentUser() user: SessionUser, @Query() query: RankTrackQueryDto): Promise<LeaderboardDto> {
    return this.leaderboardService.getLeaderboard(user.id, query.track);
  }

  @Get('me/rank')
  @ApiOkResponse({ type: RankSummaryDto })
  getRankSummary(@CurrentUser() user: SessionUser, @Query() query: RankTrackQueryDto): Promise<RankSummaryDto> {
    return this.leaderboardService.getRankSummary(user.id, query.track);
  }
}
