import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module.js';
import { CompaniesController } from './companies.controller.js';
import { CompaniesService } from './companies.service.js';
import { LogosService } from './logos.service.js';

@Module({
  imports: [UsersModule],
  controllers: [CompaniesController],
  providers: [CompaniesService, LogosService],
  exports: [CompaniesService],
})
export class CompaniesModule {}
