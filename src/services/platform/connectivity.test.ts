import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { expect, test, vi } from 'vitest';
import { netInfoConnectivity } from './connectivity';

vi.mock('react-native', () => ({ AppState: { addEventListener: vi.fn() } }));
vi.mock('@react-native-community/netinfo', () => ({
  default: { configure: vi.fn(), addEventListener: vi.fn(), refresh: vi.fn() },
}));

const report = (isConnected) => NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

test('an unknown state counts as online, and only changes are reported', () => {
  const connectivity = netInfoConnectivity();
  const seen = [];
  connectivity.subscribe(() => seen.push(connectivity.isOnline()));
  [null, true, false, false, true].forEach(report);
  expect(seen).toEqual([false, true]);
});

test('a signal that came back while the app was in the background is noticed', () => {
  const connectivity = netInfoConnectivity();
  report(false);
  NetInfo.refresh.mockImplementation(async () => report(true));
  AppState.addEventListener.mock.lastCall[1]('active');
  expect(connectivity.isOnline()).toBe(true);
});
