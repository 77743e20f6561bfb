import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { holdForeground } from './holdForeground';

const listeners = vi.hoisted(() => new Set());
vi.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: vi.fn(), deactivateKeepAwake: vi.fn() }));
vi.mock('react-native', () => ({
  AppState: {
    addEventListener: (_, listener) =>
      listeners.add(listener) && { remove: () => listeners.delete(listener) },
  },
}));

const become = (state) => listeners.forEach((listener) => listener(state));

test.each([
  ['stays on', async () => {}, 1],
  ['refuses to stay on', () => Promise.reject(new Error('No activity')), 0],
])('only going to the background interrupts, on a screen that %s', async (_, activate, releases) => {
  vi.clearAllMocks();
  activateKeepAwakeAsync.mockImplementation(activate);
  const onLeft = vi.fn();
  const letGo = holdForeground(onLeft);
  ['inactive', 'active', 'background'].forEach(become);
  letGo();
  become('background');
  await setImmediate();
  expect(onLeft).toHaveBeenCalledOnce();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(releases);
});
