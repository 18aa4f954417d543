import { type DynamicModule, Module } from '@nestjs/common';
import { AppModule } from '../app.module.js';
import type { Dependencies } from '../dependencies.js';
import { ContentCommand, ImportContentCommand } from './content.command.js';

@Module({ providers: [ContentCommand, ImportContentCommand] })
export class ConsoleModule {
  static register(dependencies: Dependencies): DynamicModule {
    return { module: ConsoleModule, imports: [AppModule.register(dependencies)] };
  }
}
