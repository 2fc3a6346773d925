import { readFileSync } from 'node:fs';
import path from 'node:path';

import { hashToUint32 } from '../../random';

export interface DevBook {
  title: string;
  authors: string[];
  year: number | null;
  pageCount: number;
  isbn13: string | null;
  otherTitles: string[];
  paletteName: string | null;
  layoutName: string | null;
  /** A hash of title and authors, so that editing other rows does not change a stored cover URL. */
  coverId: number;
}

const MAX_COVER_ID = 2 ** 31 - 1;

function parseRow(row: string): DevBook {
  const [title = '', authors = '', year, pageCount, isbn13, otherTitles, paletteName, layoutName] =
    row.split('\t');
  return {
    title,
    authors: authors.split(';'),
    year: year ? Number(year) : null,
    pageCount: Number(pageCount),
    isbn13: isbn13 || null,
    otherTitles: otherTitles ? otherTitles.split(';') : [],
    paletteName: paletteName || null,
    layoutName: layoutName || null,
    coverId: (hashToUint32(`${title}\t${authors}`) % MAX_COVER_ID) + 1,
  };
}

/** Reads `books.tsv`, most popular book first. */
export function readDevBooks(): DevBook[] {
  const rows = readFileSync(path.join(__dirname, 'books.tsv'), 'utf8').trimEnd().split(/\r?\n/);
  return rows.slice(1).map(parseRow);
}
