import { isNameSuffix } from '../../books/textKeys';
import { isTitleSuffix } from '../../books/titleParts';
import type { ImportedBook } from '../importedBook';

const UNKNOWN_AUTHOR_PATTERN = /^(unknown|desconocido)$/i;

/** Returns the index of the parenthesis that the last character of `line` closes, or -1. */
function findOpeningParenthesis(line: string): number {
  if (!line.endsWith(')')) return -1;
  let depth = 0;
  for (let index = line.length - 1; index >= 0; index--) {
    if (line[index] === ')') depth++;
    else if (line[index] === '(' && --depth === 0) return index;
  }
  return -1;
}

/** Converts "Last, First" to "First Last". */
function toDisplayName(name: string): string {
  const [last, first, ...otherParts] = name.split(',').map((part) => part.trim());
  return last && first && otherParts.length === 0 && !isNameSuffix(first)
    ? `${first} ${last}`
    : name.trim();
}

/** Splits a collapsed "Title (Author; Author)" line. */
export function parseTitleLine(line: string): Pick<ImportedBook, 'title' | 'authors'> {
  const index = findOpeningParenthesis(line);
  const suffix = line.slice(index + 1, -1).trim();
  if (index <= 0 || isTitleSuffix(suffix) || /^\d+$/.test(suffix))
    return { title: line, authors: [] };
  const names = suffix
    .split(';')
    .map(toDisplayName)
    .filter((name) => name && !UNKNOWN_AUTHOR_PATTERN.test(name));
  return { title: line.slice(0, index).trimEnd(), authors: [...new Set(names)] };
}
