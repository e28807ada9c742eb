import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Screens are tested as `.test.tsx`, under Jest.
    include: ['{core,server,mobile,dev,test}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each worker's server holds a pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
  },
});
