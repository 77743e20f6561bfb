import * as z from 'zod';
import { instantSchema, localeSchema, text } from './fields';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

/** `users/{uid}`. The owner writes `locale` and `theme`; the server writes the rest. */
export const userSchema = z.object({
  id: z.string(),
  providerSubject: text(255),
  email: text(254),
  locale: localeSchema,
  theme: z.enum(THEME_CHOICES),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;
