import { Module } from '@nestjs/common';
import { ProfileKeysService } from './profile-keys.service.js';
import { SkillsController } from './skills.controller.js';

@Module({ controllers: [SkillsController], providers: [ProfileKeysService], exports: [ProfileKeysService] })
export class SkillsModule {}
