import { Controller, Get } from '@nestjs/common';
import { ApiExcludeEndpoint, ApiOkResponse, ApiTags } from '@nestjs/swagger';
import { Public } from '../common/access.js';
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
  @ApiExcludeEndpoint()
  getTermsPage(): string {
    return renderTermsPage(this.config.SUPPORT_EMAIL);
  }

  @Get('privacy')
  @ApiExcludeEndpoint()
  getPrivacyPage(): string {
    return renderPrivacyPage(this.config.SUPPORT_EMAIL);
  }

  @Get('support')
  @ApiOkResponse({ type: SupportContactDto })
  getSupportContact(): SupportContactDto {
    return { email: this.config.SUPPORT_EMAIL };
  }
}
