/**
 * Applies `transform` to all `lines` in one call, which is much faster than one call for each.
 * No line may contain a newline, and `transform` must preserve newlines.
 */
export function mapLines(lines: string[], transform: (text: string) => string): string[] {
  return lines.length > 0 ? transform(lines.join('\n')).split('\n') : [];
}
