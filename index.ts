import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { readSettings } from './core/settings';
import { createApp } from './src/createApp';
import { phoneAccountServices } from './src/services/account/phone';
import { phoneDocumentServices } from './src/services/documents/phone';
import { phoneFileServices } from './src/services/files/phone';
import { phonePlatformServices } from './src/services/platform/phone';
import { appSettingsSchema } from './src/services/settings';
import { phoneSpeechServices } from './src/services/speech/phone';

const settings = readSettings(appSettingsSchema, Constants.expoConfig?.extra ?? {});

registerRootComponent(
  createApp({
    // First, so that crash reports cover the start of the others.
    ...phoneAccountServices(settings),
    ...phonePlatformServices(settings),
    ...phoneFileServices(),
    ...phoneSpeechServices(),
    ...phoneDocumentServices(),
  }),
);
