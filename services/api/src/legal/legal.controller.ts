import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse, ApiTags } from '@nestjs/swagger';
import { Public } from '../common/access.js';
import { HtmlResponse } from '../common/html/html-response.js';
import { type Config, InjectConfig } from '../config/config.js';
import { SupportContactDto } from './dto/support-contact.dto.js';
import { renderPrivacyPage } from './privacy-page.js';
import { renderTermsPage } from './terms-page.js';

@ApiTags('legal')
@Public()
@Controller()
export class LegalController {
  constructor(@InjectConfig() private readonly config: Config) {}

  @Get('terms')
  @HtmlResponse()
  getTermsPage(): string {
    return renderTermsPage(this.config.SUPPORT_EMAIL);
  }

  @Get('privacy')
  @HtmlResponse()
  getPrivacyPage(): string {
    return renderPrivacyPage(this.config.SUPPORT_EMAIL);
  }

  @Get('support')
  @ApiOkResponse({ type: SupportContactDto })
  getSupportContact(): SupportContactDto {
    return { email: this.config.SUPPORT_EMAIL };
  }
}
