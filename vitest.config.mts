import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const createProject = (name: string, testTimeout: number) => ({
  extends: true as const,
  test: { name, include: [`test/${name}/**/*.test.ts`], testTimeout, hookTimeout: testTimeout },
});

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
  test: {
    projects: [
      createProject('unit', 120_000),
      createProject('server', 120_000),
      createProject('native', 900_000),
    ],
  },
});
