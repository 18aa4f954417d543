import { ApiProperty } from '@nestjs/swagger';
import { Type } from 'class-transformer';
import { ArrayMaxSize, IsArray, IsIn, IsObject, ValidateNested } from 'class-validator';
import { type Trait, TRAITS } from '../../common/enums.js';
import { Field, IntegerField } from '../../common/validation/fields.js';
import { ASSESSMENT_ITEMS, MAX_ANSWER, MIN_ANSWER } from '../assessment-content.js';

const ITEM_IDS = ASSESSMENT_ITEMS.map((item) => item.id);

export class AssessmentAnswerDto {
  @Field({}, { type: String }, IsIn(ITEM_IDS, { message: 'This is not an item of the assessment.' }))
  itemId: string;

  @IntegerField({ min: MIN_ANSWER, max: MAX_ANSWER })
  value: number;
}

export class SaveAssessmentAnswersDto {
  @Field(
    {},
    { type: [AssessmentAnswerDto], maxItems: ITEM_IDS.length },
    IsArray(),
    ArrayMaxSize(ITEM_IDS.length),
    IsObject({ each: true }),
    ValidateNested(),
  )
  @Type(() => AssessmentAnswerDto)
  answers: AssessmentAnswerDto[];
}

export class AssessmentItemDto {
  @ApiProperty()
  id: string;

  @ApiProperty()
  situation: string;

  @ApiProperty()
  response: string;

  @ApiProperty({ type: Number, nullable: true, description: 'The saved answer in the unfinished attempt.' })
  answer: number | null;
}

export class TraitResultDto {
  @ApiProperty({ enum: TRAITS, enumName: 'Trait' })
  trait: Trait;

  @ApiProperty()
  score: number;

  @ApiProperty()
  advice: string;
}

export class AssessmentResultDto {
  @ApiProperty()
  headline: string;

  @ApiProperty()
  summary: string;

  @ApiProperty({ type: [TraitResultDto], description: 'Highest score first.' })
  traits: TraitResultDto[];

  @ApiProperty()
  finishedAt: Date;
}

export class AssessmentDto {
  @ApiProperty({ type: [AssessmentItemDto] })
  items: AssessmentItemDto[];

  @ApiProperty({ type: AssessmentResultDto, nullable: true, description: 'The latest finished attempt.' })
  result: AssessmentResultDto | null;

  @ApiProperty({ type: Date, nullable: true, description: 'When answers are accepted again. Null if they are now.' })
  retakeAt: Date | null;

  @ApiProperty({ description: 'The rank points that finishing would add.' })
  availablePoints: number;
}

export class AssessmentSubmissionDto extends AssessmentDto {
  @ApiProperty()
  pointsGained: number;
}
