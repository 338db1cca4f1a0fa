/** Runs a script's entry point. A failure prints its message and sets exit code 1. */
export function runMain(main: () => Promise<number | void>): void {
  main().then(
    (exitCode) => {
      process.exitCode = exitCode ?? 0;
    },
    (error: unknown) => {
      console.error(error instanceof Error ? `Error: ${error.message}` : error);
      process.exitCode = 1;
    },
  );
}
