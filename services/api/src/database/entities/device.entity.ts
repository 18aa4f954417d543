import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { DEVICE_PLATFORMS, type DevicePlatform } from '../../common/enums.js';
import { EnumCheck } from '../enum-check.js';
import { Session } from './session.entity.js';

/** A push token. It belongs to the session that registered it last, and is deleted with that session. */
@Entity('devices')
@Index(['sessionId'])
@EnumCheck('platform', DEVICE_PLATFORMS)
export class Device {
  @PrimaryColumn('text')
  token: string;

  @Column('uuid')
  @ForeignKey(() => Session, { onDelete: 'CASCADE' })
  sessionId: string;

  @Column('text')
  platform: DevicePlatform;
}
