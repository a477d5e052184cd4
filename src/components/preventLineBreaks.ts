/** Replaces each space with a no-break space. `text` must fit on one line at the largest font scale. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}
