import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { LOOPBACK, PORTS_PER_STACK, portsFrom } from '../addresses';
import { checkPortsFree, chosenBasePort, freeBasePort } from './ports';
import { checkEmulatorPrerequisites, findChromium } from './prerequisites';

afterEach(() => vi.unstubAllEnvs());

test('neighbouring stacks share no port', () => {
  const ports = [4100, 4100 + PORTS_PER_STACK].flatMap((base) => Object.values(portsFrom(base)));
  expect(new Set(ports).size).toBe(ports.length);
});

test.each(['abc', '80', '4100.5', '65535'])('CORDEAU_PORT=%s is refused', (setting) => {
  expect(() => chosenBasePort(setting)).toThrow('CORDEAU_PORT must be a whole number');
});

test('a busy port is named, with a way out', async () => {
  const base = await freeBasePort();
  const { smtp } = portsFrom(base);
  const occupant = createServer().listen(smtp, LOOPBACK);
  onTestFinished(() => void occupant.close());
  await once(occupant, 'listening');
  await expect(checkPortsFree(base)).rejects.toThrow(new RegExp(`^Port ${smtp} is busy.*CORDEAU_PORT=`));
});

test('a missing prerequisite is named', () => {
  vi.stubEnv('PATH', __dirname);
  vi.stubEnv('CHROMIUM_PATH', 'no-such-browser');
  expect(checkEmulatorPrerequisites).toThrow('The Firebase CLI was not found');
  expect(findChromium).toThrow('Chromium was not found');
});
