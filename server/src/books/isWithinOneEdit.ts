/** Whether at most one insertion, deletion, substitution or adjacent swap turns `left` into `right`. */
export function isWithinOneEdit(left: string, right: string): boolean {
  if (Math.abs(left.length - right.length) > 1) return false;
  const [shorter, longer] = left.length <= right.length ? [left, right] : [right, left];
  let index = 0;
  while (index < shorter.length && shorter[index] === longer[index]) index++;
  if (shorter.length < longer.length) return longer.endsWith(shorter.slice(index));
  const isSwap = shorter[index] === longer[index + 1] && shorter[index + 1] === longer[index];
  return longer.endsWith(shorter.slice(index + (isSwap ? 2 : 1)));
}
