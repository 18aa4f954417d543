import { Module } from '@nestjs/common';
import { MatchingModule } from '../matching/matching.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { UsersModule } from '../users/users.module.js';
import { CandidateIndexService } from './candidate-index.service.js';
import { CandidateSearchController } from './candidate-search.controller.js';
import { CandidateSearchService } from './candidate-search.service.js';
import { InvitationsService } from './invitations.service.js';

@Module({
  imports: [MatchingModule, NotificationsModule, UsersModule],
  controllers: [CandidateSearchController],
  providers: [CandidateIndexService, CandidateSearchService, InvitationsService],
})
export class CandidateSearchModule {}
