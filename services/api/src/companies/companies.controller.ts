import { Body, Controller, Delete, Get, Put, Res } from '@nestjs/common';
import { ApiOkResponse, ApiProduces, ApiTags } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { CurrentUser, Public, RequireRole, type SessionUser } from '../common/access.js';
import { UuidParam } from '../common/validation/params.js';
import { AcceptUpload, Upload, type UploadedContent } from '../storage/uploads.js';
import { CompaniesService } from './companies.service.js';
import { CompanyDto, SaveCompanyDto } from './dto/company.dto.js';
import { MAX_LOGO_BYTES } from './logo-image.js';
import { LogosService } from './logos.service.js';

@ApiTags('companies')
@Controller()
export class CompaniesController {
  constructor(
    private readonly companiesService: CompaniesService,
    private readonly logosService: LogosService,
  ) {}

  @Get('companies/:id')
  @ApiOkResponse({ type: CompanyDto })
  getCompany(@UuidParam('id') id: string): Promise<CompanyDto> {
    return this.companiesService.getCompany(id);
  }

  @Get('me/company')
  @RequireRole('recruiter')
  @ApiOkResponse({ type: CompanyDto })
  getOwnCompany(@CurrentUser() user: SessionUser): Promise<CompanyDto> {
    return this.companiesService.getOwnCompany(user.id);
  }

  @Put('me/company')
  @RequireRole('recruiter')
  @ApiOkResponse({ type: CompanyDto })
  saveCompany(@CurrentUser() user: SessionUser, @Body() body: SaveCompanyDto): Promise<CompanyDto> {
    return this.companiesService.saveCompany(user.id, body);
  }

  @Put('me/company/logo')
  @RequireRole('recruiter')
  @AcceptUpload(MAX_LOGO_BYTES)
  @ApiOkResponse({ type: CompanyDto })
  uploadLogo(@CurrentUser() user: SessionUser, @Upload() file: UploadedContent): Promise<CompanyDto> {
    return this.logosService.uploadLogo(user.id, file.buffer);
  }

  @Delete('me/company/logo')
  @RequireRole('recruiter')
  @ApiOkResponse({ type: CompanyDto })
  deleteLogo(@CurrentUser() user: SessionUser): Promise<CompanyDto> {
    return this.logosService.deleteLogo(user.id);
  }

  @Get('logos/:id.webp')
  @Public()
  @ApiProduces('image/webp')
  @ApiOkResponse({ schema: { type: 'string', format: 'binary' } })
  async getLogo(@UuidParam('id') id: string, @Res() reply: FastifyReply): Promise<void> {
    const image = await this.logosService.readLogo(id);
    // Every upload gets a new id, so a cached copy is never stale.
    await reply.header('Cache-Control', 'public, max-age=31536000, immutable').type('image/webp').send(image);
  }
}
