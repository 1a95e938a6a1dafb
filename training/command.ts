import { resolve } from 'node:path';

export const messageOf = (error: unknown) => (error instanceof Error ? error.message : String(error));

/** npm runs scripts in the project's root, but a path means what it meant where it was typed. */
export const asTyped = (path: string) => resolve(process.env.INIT_CWD ?? '.', path);

/** Runs a command, and shows a failure as one message with no stack. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(messageOf(error));
    process.exitCode = 2;
  });
}
