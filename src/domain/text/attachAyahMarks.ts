/** Joins each ۝ to the word before it with a no-break space, so that no line starts with one. */
export function attachAyahMarks(arabic: string): string {
  return arabic.replaceAll(' ۝', '\u00a0۝');
}
