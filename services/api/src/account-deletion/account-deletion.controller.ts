import { Controller, Delete, HttpCode } from '@nestjs/common';
import { ApiNoContentResponse, ApiTags } from '@nestjs/swagger';
import { CurrentUser, type SessionUser } from '../common/access.js';
import { AccountDeletionService } from './account-deletion.service.js';

@ApiTags('me')
@Controller('me')
export class AccountDeletionController {
  constructor(private readonly accountDeletionService: AccountDeletionService) {}

  @Delete()
  @HttpCode(204)
  @ApiNoContentResponse()
  deleteAccount(@CurrentUser() user: SessionUser): Promise<void> {
    return this.accountDeletionService.deleteAccount(user.id);
  }
}
