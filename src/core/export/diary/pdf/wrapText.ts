/** Upper bounds for Helvetica and Roboto and their fallback fonts. The first match applies. */
const CHARACTER_WIDTHS_EM: [RegExp, number][] = [
  [/[ fijltr.,:;'!|I()’]/, 0.35],
  [/[mw]/, 0.88],
  [/[a-z0-9_-]/, 0.58],
  [/[MW@%]/, 1.02],
  [/[!-~]/, 0.78],
  // Alphabetic scripts, punctuation, and Chinese, Japanese and Korean.
  [/[\u00a0-\u07ff\u2000-\u206f\u3000-\ud7ff]/, 1.02],
];
/** Emoji, symbols, tabs and the remaining scripts. */
const DEFAULT_WIDTH_EM = 1.5;

function getWidthEm(character: string): number {
  return CHARACTER_WIDTHS_EM.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_WIDTH_EM;
}

/**
 * Breaks `text` into at least as many lines as a browser needs for it with `white-space: pre-wrap`. The lines keep
 * their spaces and line breaks, so joining them restores `text`.
 */
export function wrapText(text: string, maxWidthEm: number): string[] {
  const lines: string[] = [];
  let line = { text: '', widthEm: 0 };
  let word = { text: '', widthEm: 0 };

  function endWord(): void {
    line = { text: line.text + word.text, widthEm: line.widthEm + word.widthEm };
    word = { text: '', widthEm: 0 };
  }

  function endLine(): void {
    if (line.text !== '') lines.push(line.text);
    line = { text: '', widthEm: 0 };
  }

  for (const character of text) {
    const widthEm = character === '\n' ? 0 : getWidthEm(character);
    if (line.widthEm + word.widthEm + widthEm > maxWidthEm) endLine();
    if (word.widthEm + widthEm > maxWidthEm) {
      endWord();
      endLine();
    }
    word.text += character;
    word.widthEm += widthEm;
    if (character === ' ' || character === '\n') endWord();
    if (character === '\n') endLine();
  }
  endWord();
  endLine();
  return lines;
}
