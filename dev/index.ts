import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createApp } from '../src/createApp';
import { controls } from './menu/controls';
import { mountDevMenu } from './menu/mountDevMenu';
import { devAccountServices } from './standIns/account';
import { devDocumentServices } from './standIns/documents';
import { devFileServices } from './standIns/files';
import { devPlatformServices } from './standIns/platform';
import { devSpeechServices } from './standIns/speech';

registerRootComponent(
  createApp({
    ...devPlatformServices(),
    ...devFileServices(),
    ...devSpeechServices(),
    ...devDocumentServices(),
    ...devAccountServices(),
  }),
);
mountDevMenu();
window.cordeauDev = controls;
