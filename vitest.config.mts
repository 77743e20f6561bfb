import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{core,src,functions/src,dev,modules}/**/*.test.ts', '*.test.ts'],
          exclude: ['**/*.emulator.test.ts', '**/node_modules/**'],
          testTimeout: 30_000,
        },
      },
      { test: { name: 'rules', include: ['rules/*.test.ts'], testTimeout: 30_000 } },
      {
        test: {
          name: 'functions',
          include: ['{functions/src,src,dev}/**/*.emulator.test.ts'],
          testTimeout: 60_000,
        },
      },
    ],
  },
});
