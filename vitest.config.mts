import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps,packages}/*/src/**/*.test.ts', 'test/{api,app,dev,release}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each file opens its own PostgreSQL pools, and a stock server allows 100 connections.
    maxWorkers: 3,
  },
});
