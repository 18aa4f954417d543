import { type DynamicModule, Module } from '@nestjs/common';
import { AppModule } from '../app.module.js';
import type { Dependencies } from '../dependencies.js';
import { ModerationModule } from '../moderation/moderation.module.js';
import { PlansModule } from '../plans/plans.module.js';
import { ReferralsModule } from '../referrals/referrals.module.js';
import { MockTestsModule } from '../mock-tests/mock-tests.module.js';
import { TrainingModule } from '../training/training.module.js';
import { AccountsCommand } from './accounts.command.js';
import { CodesCommand } from './codes.command.js';
import { ContentCommand } from './content.command.js';
import { JobsCommand } from './jobs.command.js';
import { PathsCommand } from './paths.command.js';
import { QuestionsCommand } from './questions.command.js';
import { ReportsCommand } from './reports.command.js';
import { RewardsCommand } from './rewards.command.js';
import { StatsCommand } from './stats.command.js';

@Module({
  imports: [MockTestsModule, ModerationModule, PlansModule, ReferralsModule, TrainingModule],
  providers: [
    ...AccountsCommand.registerWithSubCommands(),
    ...CodesCommand.registerWithSubCommands(),
    ...ContentCommand.registerWithSubCommands(),
    ...JobsCommand.registerWithSubCommands(),
    ...PathsCommand.registerWithSubCommands(),
    ...QuestionsCommand.registerWithSubCommands(),
    ...ReportsCommand.registerWithSubCommands(),
    ...RewardsCommand.registerWithSubCommands(),
    StatsCommand,
  ],
})
export class ConsoleModule {
  static register(dependencies: Dependencies): DynamicModule {
    return { module: ConsoleModule, imports: [AppModule.register(dependencies)] };
  }
}
