/** Returns a distinct valid ISBN-13 for each `index` below one billion. */
export function createIsbn13(index) {
  const digits = `978${String(index).padStart(9, '0')}`;
  const sum = [...digits].reduce(
    (total, digit, offset) => total + Number(digit) * (offset % 2 ? 3 : 1),
    0,
  );
  return digits + ((10 - (sum % 10)) % 10);
}
