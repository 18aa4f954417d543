import { Body, Controller, Get, Header, HttpCode, Ip, Post, Query, UseFilters } from '@nestjs/common';
import { Public } from '../common/access.js';
import { HtmlResponse } from '../common/html/html-response.js';
import { AccountDeletionService } from './account-deletion.service.js';
import { DeletionErrorFilter } from './deletion-error.filter.js';
import {
  renderConfirmationPage,
  renderDeletedPage,
  renderEmailSentPage,
  renderRequestPage,
} from './deletion-messages.js';
import { DeletionRequestsService } from './deletion-requests.service.js';
import { ConfirmDeletionDto, RequestDeletionDto } from './dto/deletion.dto.js';

/** The web pages for deleting an account without the app, which Google Play requires. */
@Public()
@UseFilters(DeletionErrorFilter)
@Controller()
export class DeletionPagesController {
  constructor(
    private readonly accountDeletionService: AccountDeletionService,
    private readonly deletionRequestsService: DeletionRequestsService,
  ) {}

  @Get('delete-account')
  @HtmlResponse()
  getRequestPage(): string {
    return renderRequestPage();
  }

  @Post('delete-account')
  @HtmlResponse()
  @HttpCode(200)
  async requestDeletion(@Body() { email }: RequestDeletionDto, @Ip() clientAddress: string): Promise<string> {
    await this.deletionRequestsService.requestDeletion(email, clientAddress);
    return renderEmailSentPage(email);
  }

  /** The target of the emailed link. It deletes nothing, because mail scanners open links. */
  @Get('confirm-deletion')
  @HtmlResponse()
  @Header('Cache-Control', 'no-store')
  async getConfirmationPage(@Query('token') token: string = ''): Promise<string> {
    const { email } = await this.deletionRequestsService.getTokenOwner(token);
    return renderConfirmationPage(email, token);
  }

  @Post('confirm-deletion')
  @HtmlResponse()
  @HttpCode(200)
  async confirmDeletion(@Body() { token }: ConfirmDeletionDto): Promise<string> {
    const { id } = await this.deletionRequestsService.getTokenOwner(token);
    await this.accountDeletionService.deleteAccount(id);
    return renderDeletedPage();
  }
}
