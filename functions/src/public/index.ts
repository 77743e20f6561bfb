import type { Runtime } from '../services';

export const createPublicFunctions = (_runtime: Runtime) => ({});
