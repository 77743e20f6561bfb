// Expo compiles this file alone, so its TypeScript imports need a loader.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { APP_ID } from './core/plans/products';
import { readSettings } from './core/settings';
import { LOCALES } from './core/text/locale';
import { version } from './package.json';
import { appSettingsSchema } from './src/services/settings';
import { darkColors, lightColors } from './src/theme/colors';

const PERMISSION_REASONS = {
  fr: {
    NSMicrophoneUsageDescription:
      'Cordeau vous écoute pendant que vous dictez un chantier, pour en faire un devis.',
    NSSpeechRecognitionUsageDescription:
      'Cordeau transforme votre dictée en un texte que vous relisez avant de créer le devis.',
    NSCameraUsageDescription:
      'Cordeau photographie vos chantiers pour vos devis, et vos tickets pour vos dépenses.',
    NSPhotoLibraryUsageDescription:
      'Cordeau joint les photos de chantier, les tickets ou le logo que vous choisissez.',
  },
  en: {
    NSMicrophoneUsageDescription: 'Cordeau listens while you describe a job, to turn it into a quote.',
    NSSpeechRecognitionUsageDescription:
      'Cordeau turns your dictation into text that you check before creating the quote.',
    NSCameraUsageDescription:
      'Cordeau photographs job sites for your quotes, and receipts for your expenses.',
    NSPhotoLibraryUsageDescription: 'Cordeau attaches the site photos, receipts or logo that you choose.',
  },
};

/** These need a setting, and the JavaScript bundles can be exported without any. */
function* configuredPlugins(): Generator<[string, object]> {
  const { env } = process;
  if (env.GOOGLE_IOS_CLIENT_ID) {
    const iosUrlScheme = env.GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.');
    yield ['react-native-nitro-google-signin', { iosUrlScheme }];
  }
  if (env.SENTRY_PROJECT)
    yield ['@sentry/react-native/expo', { organization: env.SENTRY_ORG, project: env.SENTRY_PROJECT }];
}

export default function appConfig(): ExpoConfig {
  const { env } = process;
  // An incomplete build would only name its missing settings once it was on a phone.
  if (env.EAS_BUILD) readSettings(appSettingsSchema, env);

  return {
    name: 'Cordeau',
    slug: 'cordeau',
    scheme: 'cordeau',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: { fr: { ios: PERMISSION_REASONS.fr }, en: { ios: PERMISSION_REASONS.en } },
    ios: {
      bundleIdentifier: APP_ID,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleDevelopmentRegion: 'fr', ...PERMISSION_REASONS.fr },
    },
    android: {
      package: APP_ID,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: lightColors.bar,
      },
      // With it, Back leaves the app before the navigator or an open sheet hears of it.
      predictiveBackGestureEnabled: false,
      // A restored copy would replay another phone's session and unsent work.
      allowBackup: false,
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    },
    plugins: [
      'expo-apple-authentication',
      'expo-asset',
      'expo-font',
      'expo-image-picker',
      'expo-speech-recognition',
      'expo-sqlite',
      'expo-status-bar',
      ['expo-localization', { supportedLocales: LOCALES }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash.png',
          imageWidth: 140,
          backgroundColor: lightColors.canvas,
          dark: { image: './assets/splash.png', backgroundColor: darkColors.canvas },
        },
      ],
      ...configuredPlugins(),
    ],
    extra: {
      ...Object.fromEntries(Object.keys(appSettingsSchema.shape).map((name) => [name, env[name]])),
      eas: { projectId: env.EAS_PROJECT_ID || undefined },
    },
  };
}
