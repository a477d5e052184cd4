/** Replaces each space with a no-break space. `text` must fit on one line at the largest font scale. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

/** Puts a no-break space between each number in `text` and its unit. */
export function preventUnitBreaks(text: string): string {
  return text.replace(/\d (?:s|min|h|dB|[KMG]B)\b/g, preventLineBreaks);
}
