import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiOkResponse, ApiTags } from '@nestjs/swagger';
import { suggestCities } from './city-vocabulary.js';
import { NameListDto, PrefixQueryDto, SkillListDto, SkillTextDto } from './dto/suggestions.dto.js';
import { suggestRelatedSkills } from './skill-relations.js';
import { canonicalizeSkills, extractSkills, suggestSkills } from './skill-vocabulary.js';

@ApiTags('skills')
@Controller()
export class SkillsController {
  @Get('skills/suggestions')
  @ApiOkResponse({ type: NameListDto })
  suggestSkills(@Query() query: PrefixQueryDto): NameListDto {
    return { items: suggestSkills(query.prefix) };
  }

  @Post('skills/related')
  @HttpCode(200)
  @ApiOkResponse({ type: NameListDto })
  suggestRelatedSkills(@Body() body: SkillListDto): NameListDto {
    return { items: suggestRelatedSkills(body.skills) };
  }

  @Post('skills/extraction')
  @HttpCode(200)
  @ApiOkResponse({ type: NameListDto })
  extractSkills(@Body() body: SkillTextDto): NameListDto {
    return { items: extractSkills(body.text) };
  }

  @Post('skills/canonicalization')
  @HttpCode(200)
  @ApiOkResponse({ type: NameListDto })
  canonicalizeSkills(@Body() body: SkillListDto): NameListDto {
    return { items: canonicalizeSkills(body.skills) };
  }

  @Get('cities/suggestions')
  @ApiOkResponse({ type: NameListDto })
  suggestCities(@Query() query: PrefixQueryDto): NameListDto {
    return { items: suggestCities(query.prefix) };
  }
}
