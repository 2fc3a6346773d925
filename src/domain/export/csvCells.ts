const QUOTED_CHARACTER_PATTERN = /[",;\t\r\n]/;
/** Leading apostrophes are included so that `unescapeFormula` is an exact inverse. */
const FORMULA_PATTERN = /^'*\s*[=+\-@＝＋－＠]/;
const LIST_ITEM_PATTERN = /\s*(?:"((?:[^"]|"")*)"(?=,|$)|([^,]+))/g;

export function quoteCell(text: string): string {
  return QUOTED_CHARACTER_PATTERN.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

/** Prefixes an apostrophe to `text` if a spreadsheet would evaluate it. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

/** Joins `items` with commas. An item that contains one is quoted. */
export function formatQuotedList(items: string[]): string {
  return items.map(quoteCell).join(', ');
}

export function parseQuotedList(text: string): string[] {
  return Array.from(
    text.matchAll(LIST_ITEM_PATTERN),
    ([, quotedItem, plainItem = '']) => quotedItem?.replace(/""/g, '"') ?? plainItem.trim(),
  ).filter(Boolean);
}
