import path from 'node:path';

export const inProject = (...parts: string[]): string => path.join(__dirname, '../..', ...parts);
