import { Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { PUSH_CATEGORIES, type PushCategory } from '../../common/enums.js';
import { EnumCheck } from '../enum-check.js';
import { User } from './user.entity.js';

@Entity('muted_push_categories')
@EnumCheck('category', PUSH_CATEGORIES)
export class MutedPushCategory {
  @PrimaryColumn('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  userId: string;

  @PrimaryColumn('text')
  category: PushCategory;
}
