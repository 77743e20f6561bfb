import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Connectivity } from './types';

export function netInfoConnectivity(): Connectivity {
  // The default probe calls a third party, and our own requests already tell whether the server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const online = createStore(() => true);
  NetInfo.addEventListener(({ isConnected }) => online.setState(isConnected !== false));
  // iOS reports no change that happens while the app is in the background.
  AppState.addEventListener('change', (state) => state === 'active' && void NetInfo.refresh());
  return { isOnline: online.getState, subscribe: online.subscribe };
}
