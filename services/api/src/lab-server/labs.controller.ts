import { Body, Controller, Get, HttpCode, Post, UseGuards } from '@nestjs/common';
import { IsString, MaxLength } from 'class-validator';
import { CandidateThrottlerGuard, CurrentClaims, LabTokenGuard } from './lab-guards.js';
import type { LabView, RunResponse } from './lab-responses.js';
import type { LabClaims } from './lab-tokens.js';
import { LabsService } from './labs.service.js';

const MAX_CODE_LENGTH = 20_000;

class RunCodeDto {
  @MaxLength(MAX_CODE_LENGTH)
  @IsString()
  code: string;
}

@Controller('api')
export class LabsController {
  constructor(private readonly labsService: LabsService) {}

  @Get('health')
  getHealth(): { status: string } {
    return { status: 'ok' };
  }

  @Get('lab')
  @UseGuards(LabTokenGuard)
  getLab(@CurrentClaims() claims: LabClaims): LabView {
    return this.labsService.getLabView(claims.labUrl);
  }

  @Post('runs')
  @HttpCode(200)
  @UseGuards(LabTokenGuard, CandidateThrottlerGuard)
  runCode(@CurrentClaims() claims: LabClaims, @Body() body: RunCodeDto): Promise<RunResponse> {
    return this.labsService.runCode(claims, body.code);
  }
}
