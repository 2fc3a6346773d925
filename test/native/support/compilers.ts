import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, realpathSync } from 'node:fs';
import path from 'node:path';

import { projectRoot, runCommand } from './project';

function findCompiler(name: 'swiftc' | 'kotlinc') {
  const variableName = `${name.toUpperCase()}_PATH`;
  const compiler =
    process.env[variableName] ??
    process.env.PATH.split(path.delimiter)
      .map((directory) => path.join(directory, name))
      .find((file) => existsSync(file));
  if (!compiler) throw new Error(`${name} is not on PATH and ${variableName} is not set`);
  return compiler;
}

/** `files` are relative to `directory`. Rejects with the compiler's diagnostics. */
export const parseSwift = (files: string[], directory = projectRoot) =>
  runCommand(findCompiler('swiftc'), ['-parse', '-parse-as-library', ...files], directory);

/** kotlinc has no parse-only mode, so a Java program calls the compiler's parser. */
export function parseKotlin(files: string[], directory = projectRoot) {
  const kotlinHome = path.resolve(realpathSync(findCompiler('kotlinc')), '../..');
  // Homebrew installs the distribution under libexec.
  const classPath = ['lib', 'libexec/lib']
    .map((libraryDirectory) => path.join(kotlinHome, libraryDirectory, 'kotlin-compiler.jar'))
    .join(path.delimiter);
  const program = path.join(projectRoot, 'test/native/runners/ParseKotlin.java');
  return runCommand('java', ['-cp', classPath, program, ...files], directory);
}

const createLineRunner = (command: string, args: string[]) => (inputLines: string[]) =>
  execFileSync(command, args, { input: inputLines.join('\n'), encoding: 'utf8' })
    .trimEnd()
    .split('\n');

/** Compiles `files`, and returns a function from the program's input lines to its output lines. */
export async function compileSwift(files: string[], temporaryDirectory: string) {
  const directory = mkdtempSync(path.join(temporaryDirectory, 'swift-'));
  for (const file of files) cpSync(path.join(projectRoot, file), path.join(directory, file));
  await runCommand(findCompiler('swiftc'), [...files, '-o', 'runner'], directory);
  return createLineRunner(path.join(directory, 'runner'), []);
}

/** Like `compileSwift`, at the language version of React Native's Kotlin. */
export async function compileKotlin(files: string[], temporaryDirectory: string) {
  const archive = path.join(mkdtempSync(path.join(temporaryDirectory, 'kotlin-')), 'runner.jar');
  const options = ['-language-version', '2.1', '-api-version', '2.1', '-include-runtime'];
  await runCommand(findCompiler('kotlinc'), [...options, ...files, '-d', archive]);
  return createLineRunner('java', ['-jar', archive]);
}
