import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// Firebase exports this from its React Native build only, and publishes the browser build's types.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
