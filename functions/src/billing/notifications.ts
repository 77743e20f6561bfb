import type { Runtime } from '../services';

export const createNotificationFunctions = (_runtime: Runtime) => ({});
