import { Command, CommandRunner, SubCommand } from 'nest-commander';
import { DataSource } from 'typeorm';
import { parseInteger } from '../common/console/arguments.js';
import { CommandGroup } from '../common/console/command-group.js';
import { RewardSettingsService } from '../referrals/reward-settings.service.js';

const MAX_REFERRAL_POINTS = 10_000;

@SubCommand({ name: 'show', description: 'Print the points that a qualified referral earns.' })
class ShowRewardCommand extends CommandRunner {
  constructor(
    private readonly dataSource: DataSource,
    private readonly rewardSettingsService: RewardSettingsService,
  ) {
    super();
  }

  async run(): Promise<void> {
    const points = await this.rewardSettingsService.getReferralPoints(this.dataSource.manager);
    console.log(`A qualified referral earns ${points} points.`);
  }
}

@SubCommand({
  name: 'set',
  arguments: '<points>',
  description: 'Set the points for referrals that qualify from now on.',
})
class SetRewardCommand extends CommandRunner {
  constructor(
    private readonly dataSource: DataSource,
    private readonly rewardSettingsService: RewardSettingsService,
  ) {
    super();
  }

  async run([text]: string[]): Promise<void> {
    const points = parseInteger('points', text, 1, MAX_REFERRAL_POINTS);
    await this.rewardSettingsService.setReferralPoints(this.dataSource.manager, points);
    console.log(`A qualified referral now earns ${points} points.`);
  }
}

@Command({
  name: 'rewards',
  description: 'Manage the referral reward.',
  subCommands: [ShowRewardCommand, SetRewardCommand],
})
export class RewardsCommand extends CommandGroup {}
