import type { PlatformServices } from './types';

export const phonePlatformServices = (): PlatformServices => ({});
