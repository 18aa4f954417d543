import { Body, Controller, Get, HttpCode, Patch, Post } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse, ApiTags } from '@nestjs/swagger';
import { CurrentUser, type SessionUser } from '../../common/access.js';
import { PushSettingDto, PushSettingsDto, RegisterDeviceDto } from '../dto/push.dto.js';
import { PushSettingsService } from './push-settings.service.js';

@ApiTags('notifications')
@Controller()
export class PushController {
  constructor(private readonly pushSettingsService: PushSettingsService) {}

  @Post('devices')
  @HttpCode(204)
  @ApiNoContentResponse()
  registerDevice(@CurrentUser() user: SessionUser, @Body() body: RegisterDeviceDto): Promise<void> {
    return this.pushSettingsService.registerDevice(user, body);
  }

  @Get('me/push-settings')
  @ApiOkResponse({ type: PushSettingsDto })
  getPushSettings(@CurrentUser() user: SessionUser): Promise<PushSettingsDto> {
    return this.pushSettingsService.getSettings(user);
  }

  @Patch('me/push-settings')
  @ApiOkResponse({ type: PushSettingsDto })
  updatePushSetting(@CurrentUser() user: SessionUser, @Body() body: PushSettingDto): Promise<PushSettingsDto> {
    return this.pushSettingsService.updateSetting(user, body);
  }
}
