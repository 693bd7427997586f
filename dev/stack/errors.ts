/** A problem that the developer can fix. The message says how, so no stack trace is printed. */
export class SetupError extends Error {}

/** Runs a script's entry function and exits with status 1 if it rejects. */
export function runScript(runMain: () => Promise<void>): void {
  runMain().catch((error: unknown) => {
    console.error(error instanceof SetupError ? `\n${error.message}\n` : error);
    process.exit(1);
  });
}
