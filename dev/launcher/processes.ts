import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as pause } from 'node:timers/promises';
import { stripVTControlCharacters } from 'node:util';
import { inProject } from './paths';
import { fail, isExiting, onExit, Problem } from './script';

const STOP_WITHIN_MS = 60_000;
const LINES_KEPT = 30;

export interface Command {
  name: string;
  program: string;
  args: string[];
  cwd?: string;
  env?: Record<string, string>;
}

export const installedTool = (name: string): string => inProject('node_modules/.bin', name);

function killGroup({ pid }: ChildProcess): void {
  try {
    if (pid) process.kill(-pid, 'SIGKILL');
  } catch {
    // Nothing is left in it.
  }
}

function launch({ program, args, cwd = inProject(), env }: Command, stdio: StdioOptions) {
  if (isExiting()) throw new Problem('Stopped.');
  // In a group of its own, it gets Ctrl-C only from here. Firebase takes a second one as "quit without saving".
  const child = spawn(program, args, { cwd, env: { ...process.env, ...env }, stdio, detached: true });
  const exited = once(child, 'exit');
  onExit(async () => {
    if (!child.kill('SIGINT')) return;
    await Promise.race([exited, pause(STOP_WITHIN_MS)]);
    killGroup(child);
  });
  return { child, exited };
}

function readLines(child: ChildProcess, onLine?: (line: string) => void): () => string {
  const lines: string[] = [];
  for (const input of [child.stdout, child.stderr]) {
    if (!input) continue;
    createInterface({ input }).on('line', (raw) => {
      const line = stripVTControlCharacters(raw);
      if (lines.push(line) > LINES_KEPT) lines.shift();
      onLine?.(line);
    });
  }
  return () => lines.map((line) => `\n${line}`).join('');
}

/** Runs a command to its end. A quiet one shows its output only if it fails. */
export async function run(command: Command, { quiet = false } = {}): Promise<void> {
  const output = quiet ? 'pipe' : 'inherit';
  const { child, exited } = launch(command, ['ignore', output, output]);
  const lastLines = readLines(child);
  const [code] = await exited;
  if (code !== 0) throw new Problem(`${command.name} failed.${lastLines()}`);
}

/** Resolves once the server prints `ready`. If it ever stops by itself, the whole script stops. */
export function startServer(command: Command, ready: RegExp, worthShowing: RegExp): Promise<void> {
  const { child, exited } = launch(command, ['ignore', 'pipe', 'pipe']);
  return new Promise((resolve) => {
    let started = false;
    const lastLines = readLines(child, (line) => {
      if (started && !isExiting() && worthShowing.test(line)) console.log(line);
      started ||= ready.test(line);
      if (started) resolve();
    });
    exited.then(() => fail(new Problem(`${command.name} stopped.${lastLines()}`)), fail);
  });
}
