/** Tests for at most one insertion, deletion, substitution or transposition of adjacent letters. */
export function isOneEditApart(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1) {
    return false;
  }
  let index = 0;
  while (index < first.length && first[index] === second[index]) {
    index++;
  }
  if (first.length !== second.length) {
    return first.length > second.length
      ? first.endsWith(second.slice(index))
      : second.endsWith(first.slice(index));
  }
  const isTransposed = first[index] === second[index + 1] && first[index + 1] === second[index];
  return first.endsWith(second.slice(index + (isTransposed ? 2 : 1)));
}
