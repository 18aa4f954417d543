import { ApiProperty } from '@nestjs/swagger';
import { ArrayMaxSize, ArrayMinSize, IsArray, IsIn } from 'class-validator';
import { type Track, TRACKS } from '../../common/enums.js';
import { EnumField, Field, type FieldOptions } from '../../common/validation/fields.js';
import { type Answers, OPTION_COUNT, QUESTION_COUNT } from '../test-rules.js';

const ANSWERS_SCHEMA = {
  type: 'array',
  items: { type: 'integer', minimum: 0, maximum: OPTION_COUNT - 1, nullable: true },
  minItems: QUESTION_COUNT,
  maxItems: QUESTION_COUNT,
} as const;

function AnswersField(options: FieldOptions = {}): PropertyDecorator {
  const message = `Send ${QUESTION_COUNT} answers, each an option index from 0 to ${OPTION_COUNT - 1} or null.`;
  return Field(
    { ...options, description: 'For each question, the index of the chosen option. Null keeps the saved answer.' },
    ANSWERS_SCHEMA,
    IsArray({ message }),
    ArrayMinSize(QUESTION_COUNT, { message }),
    ArrayMaxSize(QUESTION_COUNT, { message }),
    IsIn([null, ...Array(OPTION_COUNT).keys()], { each: true, message }),
  );
}

export class StartTestDto {
  @EnumField(TRACKS, 'Track')
  track: Track;
}

export class SaveTestAnswersDto {
  @AnswersField()
  answers: Answers;
}

export class SubmitTestDto {
  @AnswersField({ optional: true })
  answers?: Answers;
}

export class ServerTimeDto {
  @ApiProperty({ description: "The timer counts from this, never from the phone's clock." })
  serverTime: Date;
}

export class TestQuestionDto {
  @ApiProperty()
  topic: string;

  @ApiProperty({ description: 'Backticks mark inline code, here and in options and explanations.' })
  text: string;

  @ApiProperty({ type: String, nullable: true })
  code: string | null;

  @ApiProperty({ type: [String] })
  options: string[];
}

export class TestAttemptDto extends ServerTimeDto {
  @ApiProperty({ format: 'uuid' })
  id: string;

  @ApiProperty({ enum: TRACKS, enumName: 'Track' })
  track: Track;

  @ApiProperty({ type: [TestQuestionDto] })
  questions: TestQuestionDto[];

  @ApiProperty(ANSWERS_SCHEMA)
  answers: Answers;

  @ApiProperty()
  startedAt: Date;

  @ApiProperty()
  deadline: Date;

  @ApiProperty({ description: 'The deadline plus the grace period. Answers that arrive later do not score.' })
  answersDueAt: Date;

  @ApiProperty()
  submitted: boolean;
}
