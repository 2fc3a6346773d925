/** Converts CRLF and CR to LF. */
export function normalizeLineEnds(text: string): string {
  return text.includes('\r') ? text.replace(/\r\n/g, '\n').replace(/\r/g, '\n') : text;
}

export function hasLoneCarriageReturn(text: string): boolean {
  for (let index = text.indexOf('\r'); index >= 0; index = text.indexOf('\r', index + 2)) {
    if (text[index + 1] !== '\n') return true;
  }
  return false;
}
