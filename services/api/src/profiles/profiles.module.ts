import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module.js';
import { PdfReader } from './pdf/pdf-reader.js';
import { ProfilesController } from './profiles.controller.js';
import { ProfilesService } from './profiles.service.js';
import { ResumesService } from './resumes.service.js';

@Module({
  imports: [UsersModule],
  controllers: [ProfilesController],
  providers: [PdfReader, ProfilesService, ResumesService],
  exports: [ResumesService],
})
export class ProfilesModule {}
