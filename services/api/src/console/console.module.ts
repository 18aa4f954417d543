import { type DynamicModule, Module } from '@nestjs/common';
import { AppModule } from '../app.module.js';
import type { Dependencies } from '../dependencies.js';
import { TrainingModule } from '../training/training.module.js';
import { ContentCommand, ImportContentCommand } from './content.command.js';
import { PathsCommand } from './paths.command.js';

@Module({
  imports: [TrainingModule],
  providers: [ContentCommand, ImportContentCommand, ...PathsCommand.registerWithSubCommands()],
})
export class ConsoleModule {
  static register(dependencies: Dependencies): DynamicModule {
    return { module: ConsoleModule, imports: [AppModule.register(dependencies)] };
  }
}
