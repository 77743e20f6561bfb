import * as z from 'zod';

const privateKey = z.string().includes('BEGIN PRIVATE KEY');
const address = z.url({ protocol: /^https?$/ });

/** Kept in Secret Manager. */
export const SECRETS = {
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  APPLE_PURCHASE_KEY: privateKey,
  APPLE_SIGN_IN_KEY: privateKey,
  MODEL_KEY: z.string().optional(),
  SPEECH_KEY: z.string().optional(),
};

/** Kept in `functions/.env`, like the optional settings below. */
export const REQUIRED_SETTINGS = {
  MAIL_FROM: z.string().includes('@'),
  APPLE_TEAM_ID: z.string(),
  APPLE_ISSUER_ID: z.string(),
  APPLE_PURCHASE_KEY_ID: z.string(),
  APPLE_SIGN_IN_KEY_ID: z.string(),
};

export const serverSettingsSchema = z.object({
  ...SECRETS,
  ...REQUIRED_SETTINGS,
  /** Set by Firebase. */
  GCLOUD_PROJECT: z.string(),
  PUBLIC_URL: address.optional(),
  CHROMIUM_PATH: z.string().optional(),
  MODEL_URL: address.optional(),
  MODEL_NAME: z.string().optional(),
  SPEECH_URL: address.optional(),
  SPEECH_NAME: z.string().optional(),
});
