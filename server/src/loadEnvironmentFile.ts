import { existsSync } from 'node:fs';

/** Adds the variables of `.env`, if it exists, to `process.env`. Variables already set are kept. */
export function loadEnvironmentFile(): void {
  if (existsSync('.env')) process.loadEnvFile();
}
