import { CommandFactory } from 'nest-commander';
import { runEntryPoint, StartupError } from './common/startup-error.js';
import { parseConfig } from './config/config.js';
import { loadEnvironment } from './config/environment.js';
import { ConsoleModule } from './console/console.module.js';
import { createDependencies } from './dependencies.js';

await runEntryPoint(async () => {
  const dependencies = createDependencies(parseConfig(loadEnvironment()));
  await CommandFactory.run(ConsoleModule.register(dependencies), {
    cliName: 'console',
    logger: false,
    abortOnError: false,
    // By default nest-commander exits with code 0 when a command throws.
    serviceErrorHandler: (error) => {
      throw new StartupError(error.message);
    },
  });
});
