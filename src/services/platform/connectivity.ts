import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { Connectivity } from './types';

export function netInfoConnectivity(): Connectivity {
  // The default probe calls a third party, and our own requests already tell whether the server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const online = createStore(() => true);
  NetInfo.addEventListener(({ isConnected }) => online.setState(isConnected !== false));
  return { isOnline: online.getState, subscribe: online.subscribe };
}
