import { mkdtemp, rm } from 'node:fs/promises';
import { constants, tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs, type ParseArgsConfig } from 'node:util';

/** Something that the user can put right. It is printed without a stack. */
export class Problem extends Error {}

const cleanups: (() => unknown)[] = [];
let exiting: Promise<never> | undefined;

/** Cleanups run last to first, however the script ends. */
export const onExit = (cleanup: () => unknown): void => void cleanups.push(cleanup);

export const isExiting = (): boolean => exiting !== undefined;

async function cleanUpAndExit(code: number): Promise<never> {
  while (cleanups.length > 0) await Promise.resolve().then(cleanups.pop()).catch(console.error);
  process.exit(code);
}

const exit = (code: number) => (exiting ??= cleanUpAndExit(code));

export function fail(error: unknown): Promise<never> {
  if (!exiting) console.error(error instanceof Problem ? error.message : error);
  return exit(1);
}

/** Runs a command-line tool, then stops whatever it started, also after a failure or a signal. */
export function runScript(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => exit(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', fail);
  main().then(() => exit(0), fail);
}

export async function temporaryFolder(): Promise<string> {
  const folder = await mkdtemp(path.join(tmpdir(), 'cordeau-'));
  onExit(() => rm(folder, { recursive: true, force: true, maxRetries: 3 }));
  return folder;
}

export function readArguments<Config extends ParseArgsConfig>(config: Config) {
  try {
    return parseArgs(config);
  } catch (error) {
    throw new Problem((error as Error).message);
  }
}
