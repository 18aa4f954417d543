import { Module } from '@nestjs/common';
import { RankingsModule } from '../rankings/rankings.module.js';
import { UsersModule } from '../users/users.module.js';
import { EnrollmentsService } from './enrollments.service.js';
import { LabSessionsService } from './lab-sessions.service.js';
import { PathEditorService } from './path-editor.service.js';
import { TrainingPathsService } from './training-paths.service.js';
import { TrainingController } from './training.controller.js';

@Module({
  imports: [RankingsModule, UsersModule],
  controllers: [TrainingController],
  providers: [EnrollmentsService, LabSessionsService, PathEditorService, TrainingPathsService],
  exports: [PathEditorService],
})
export class TrainingModule {}
