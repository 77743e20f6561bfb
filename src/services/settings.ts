import * as z from 'zod';

const googleClientId = z.string().endsWith('.apps.googleusercontent.com');

/** Built into the app by app.config.ts, so none of these is a secret. */
export const appSettingsSchema = z.object({
  FIREBASE_PROJECT_ID: z.string(),
  FIREBASE_API_KEY: z.string(),
  FIREBASE_APP_ID: z.string(),
  GOOGLE_WEB_CLIENT_ID: googleClientId,
  GOOGLE_IOS_CLIENT_ID: googleClientId,
  TERMS_URL: z.url(),
  PRIVACY_URL: z.url(),
  SENTRY_DSN: z.url().optional(),
});
export type AppSettings = z.infer<typeof appSettingsSchema>;
