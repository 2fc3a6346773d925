const QUOTED_CHARACTER_PATTERN = /[",;\t\r\n]/;
/**
 * A spreadsheet whose locale delimits with semicolons starts a cell after each one. Apostrophes
 * before the operator are matched so that `unescapeFormula` is an exact inverse.
 */
const FORMULA_PATTERN = /(^\s*|[;\t])('*)(?=[=+\-@＝＋－＠])/g;
const LIST_ITEM_PATTERN = /\s*(?:"((?:[^"]|"")*)"(?=,|$)|([^,]+))/g;

export function quoteCell(text: string): string {
  return QUOTED_CHARACTER_PATTERN.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

/** Inserts an apostrophe wherever a spreadsheet could take `text` for a formula. */
export function escapeFormula(text: string): string {
  return text.replace(FORMULA_PATTERN, "$&'");
}

export function unescapeFormula(text: string): string {
  return text.replace(
    FORMULA_PATTERN,
    (_, start: string, apostrophes: string) => start + apostrophes.slice(1),
  );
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
