/** Returns the index of the first `terminator` from `offset`, or the length of `text`. */
export function findEnd(text: string, terminator: string, offset: number): number {
  const index = text.indexOf(terminator, offset);
  return index < 0 ? text.length : index;
}
