import { execFile } from 'node:child_process';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

export const projectRoot = path.resolve(__dirname, '../../..');

export const readText = (...segments: string[]) =>
  readFileSync(path.resolve(projectRoot, ...segments), 'utf8');

/** Returns paths relative to the project root, without Gradle's build output. */
export const listFiles = (directory: string, extension: string) =>
  readdirSync(path.join(projectRoot, directory), { recursive: true, encoding: 'utf8' })
    .map((file) => path.join(directory, file))
    .filter((file) => file.endsWith(extension) && !file.includes('/android/build/'))
    .sort();

export const readSources = (directory: string, extension: string) =>
  listFiles(directory, extension)
    .map((file) => readText(file))
    .join('\n');

export const listDirectories = (parent: string) =>
  readdirSync(path.join(projectRoot, parent), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => path.join(parent, entry.name));

/** Returns the distinct values of `pattern`'s first group, sorted. */
export const findCaptures = (text: string, pattern: RegExp) =>
  [...new Set([...text.matchAll(pattern)].map((match) => match[1]))].sort();

/** Resolves with standard output, and rejects with standard error on a non-zero exit code. */
export async function runCommand(command: string, args: string[], cwd = projectRoot) {
  const { stdout } = await promisify(execFile)(command, args, {
    cwd,
    maxBuffer: 64 * 1024 * 1024,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://api.hushleaf.invalid',
      NODE_ENV: 'production',
    },
  });
  return stdout;
}

export const runPackageBinary = (name: string, args: string[], cwd = projectRoot) =>
  runCommand(path.join(projectRoot, 'node_modules/.bin', name), args, cwd);
