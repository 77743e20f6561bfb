import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer as createHttpServer, type RequestListener } from 'node:http';
import { createServer } from 'node:net';
import { DEFAULT_BASE_PORT, LOOPBACK, PORTS_PER_STACK, portsFrom } from '../addresses';
import { onExit, Problem } from './script';

const HIGHEST_BASE_PORT = 65_536 - PORTS_PER_STACK;

const isFree = (port: number) =>
  new Promise<boolean>((resolve) => {
    const probe = createServer().once('error', () => resolve(false));
    probe.listen(port, LOOPBACK, () => probe.close(() => resolve(true)));
  });

async function firstBusyPort(base: number): Promise<number | undefined> {
  for (const port of Object.values(portsFrom(base))) if (!(await isFree(port))) return port;
}

export function chosenBasePort(setting = process.env.CORDEAU_PORT): number {
  const base = Number(setting || DEFAULT_BASE_PORT);
  if (!Number.isInteger(base) || base < 1024 || base > HIGHEST_BASE_PORT) {
    throw new Problem(`CORDEAU_PORT must be a whole number from 1024 to ${HIGHEST_BASE_PORT}.`);
  }
  return base;
}

export async function checkPortsFree(base: number): Promise<void> {
  const busy = await firstBusyPort(base);
  if (!busy) return;
  throw new Problem(
    `Port ${busy} is busy: stop what is using it, or move every port with CORDEAU_PORT=${base + PORTS_PER_STACK}.`,
  );
}

export async function checkStackRunning(base: number): Promise<void> {
  if (!(await isFree(portsFrom(base).firestore))) return;
  throw new Problem(`Nothing is running at CORDEAU_PORT=${base}: start "npm run dev" first.`);
}

/** Stays below the range that the system hands to outgoing connections. */
export async function freeBasePort(): Promise<number> {
  const base = 12_000 + randomInt(900) * PORTS_PER_STACK;
  return (await firstBusyPort(base)) ? freeBasePort() : base;
}

export async function serveHttp(listener: RequestListener, port: number, host: string): Promise<void> {
  const server = createHttpServer(listener).listen(port, host);
  await once(server, 'listening');
  onExit(() => server.close());
}
