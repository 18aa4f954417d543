/** A failure that the operator can fix from its message alone, so it is printed without a stack trace. */
export class StartupError extends Error {}

/** Runs the `main` function of an entry point, and exits with code 1 if it fails. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
