import type { PlatformServices } from '../../src/services/platform/types';

export const devPlatformServices = (): PlatformServices => ({});
