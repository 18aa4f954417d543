import { type DynamicModule, Module } from '@nestjs/common';
import { AppModule } from '../app.module.js';
import type { Dependencies } from '../dependencies.js';
import { PlansModule } from '../plans/plans.module.js';
import { ReferralsModule } from '../referrals/referrals.module.js';
import { TrainingModule } from '../training/training.module.js';
import { CodesCommand } from './codes.command.js';
import { ContentCommand, ImportContentCommand } from './content.command.js';
import { PathsCommand } from './paths.command.js';
import { RewardsCommand } from './rewards.command.js';

@Module({
  imports: [PlansModule, ReferralsModule, TrainingModule],
  providers: [ContentCommand, ImportContentCommand, ...CodesCommand.registerWithSubCommands(), ...PathsCommand.registerWithSubCommands(), ...RewardsCommand.registerWithSubCommands()],
})
export class ConsoleModule {
  static register(dependencies: Dependencies): DynamicModule {
    return { module: ConsoleModule, imports: [AppModule.register(dependencies)] };
  }
}
