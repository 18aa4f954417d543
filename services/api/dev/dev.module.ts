import { type DynamicModule, Module } from '@nestjs/common';
import { AppModule } from '../src/app.module.js';
import { AuthModule } from '../src/auth/auth.module.js';
import type { Dependencies } from '../src/dependencies.js';
import { DevController } from './dev.controller.js';

@Module({ imports: [AuthModule], controllers: [DevController] })
export class DevModule {
  static register(dependencies: Dependencies): DynamicModule {
    return { module: DevModule, imports: [AppModule.register(dependencies)] };
  }
}
