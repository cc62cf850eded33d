import { defineConfig } from "vitest/config"

export default defineConfig({
  test: {
    maxWorkers: 2,
    projects: [
      { test: { name: "rules", include: ["test/rules/**/*.test.ts"], isolate: false } },
      {
        test: {
          name: "api",
          include: ["test/api/**/*.test.ts"],
          globalSetup: "test/support/require-database.ts",
          isolate: false,
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
      {
        resolve: { tsconfigPaths: true },
        test: { name: "app", include: ["test/app/**/*.test.{ts,tsx}"] },
      },
    ],
  },
})
