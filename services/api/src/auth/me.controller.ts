import { Body, Controller, Get, Put } from '@nestjs/common';
import { ApiOkResponse, ApiTags } from '@nestjs/swagger';
import { CurrentUser, type SessionUser } from '../common/access.js';
import { ChooseRoleDto, UserDto } from './dto/user.dto.js';
import { MeService } from './me.service.js';

@ApiTags('me')
@Controller('me')
export class MeController {
  constructor(private readonly meService: MeService) {}

  @Get()
  @ApiOkResponse({ type: UserDto })
  getMe(@CurrentUser() user: SessionUser): Promise<UserDto> {
    return this.meService.getUser(user.id);
  }

  @Put('role')
  @ApiOkResponse({ type: UserDto })
  chooseRole(@CurrentUser() user: SessionUser, @Body() body: ChooseRoleDto): Promise<UserDto> {
    return this.meService.chooseRole(user.id, body);
  }
}
