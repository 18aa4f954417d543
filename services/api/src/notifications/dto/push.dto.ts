import { ApiProperty } from '@nestjs/swagger';
import { DEVICE_PLATFORMS, type DevicePlatform, PUSH_CATEGORIES, type PushCategory } from '../../common/enums.js';
import { BooleanField, EnumField, TextField } from '../../common/validation/fields.js';

export class RegisterDeviceDto {
  @TextField({ minLength: 1, maxLength: 512 })
  token: string;

  @EnumField(DEVICE_PLATFORMS, 'DevicePlatform')
  platform: DevicePlatform;
}

export class PushSettingDto {
  @EnumField(PUSH_CATEGORIES, 'PushCategory')
  category: PushCategory;

  @BooleanField()
  enabled: boolean;
}

export class PushSettingsDto {
  @ApiProperty({ type: [PushSettingDto], description: "The categories of the user's role." })
  items: PushSettingDto[];
}
