import { Module } from '@nestjs/common';
import { ReferralsModule } from '../referrals/referrals.module.js';
import { UsersModule } from '../users/users.module.js';
import { PdfReader } from './pdf/pdf-reader.js';
import { ProfilesController } from './profiles.controller.js';
import { ProfilesService } from './profiles.service.js';
import { ResumesService } from './resumes.service.js';

@Module({
  imports: [ReferralsModule, UsersModule],
  controllers: [ProfilesController],
  providers: [PdfReader, ProfilesService, ResumesService],
  exports: [ResumesService],
})
export class ProfilesModule {}
