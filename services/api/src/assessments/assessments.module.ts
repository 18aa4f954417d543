import { Module } from '@nestjs/common';
import { RankingsModule } from '../rankings/rankings.module.js';
import { UsersModule } from '../users/users.module.js';
import { AssessmentsController } from './assessments.controller.js';
import { AssessmentsService } from './assessments.service.js';

@Module({
  imports: [RankingsModule, UsersModule],
  controllers: [AssessmentsController],
  providers: [AssessmentsService],
})
export class AssessmentsModule {}
