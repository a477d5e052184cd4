import { sumBy } from '../../../sumBy';

/** Upper bounds for Helvetica, Roboto, DejaVu Sans and their fallback fonts. The first match applies. */
const CHARACTER_WIDTHS_EM: [RegExp, number][] = [
  [/[ \u00a0ijl.,'I’·]/, 0.32],
  [/[frt:;!|()/-]/, 0.42],
  [/[mw]/, 0.98],
  [/[a-z0-9_–]/, 0.64],
  [/[MW@%]/, 1.02],
  [/[A-Z]/, 0.79],
  [/[!-~]/, 0.84],
  // Alphabetic scripts, punctuation, and Chinese, Japanese and Korean.
  [/[\u00a1-\u07ff\u2000-\u206f\u3000-\ud7ff]/, 1.02],
];
/** Emoji, symbols, tabs and the remaining scripts. */
const DEFAULT_WIDTH_EM = 1.5;

function findCharacterWidthEm(character: string): number {
  return CHARACTER_WIDTHS_EM.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_WIDTH_EM;
}

const ASCII_WIDTHS_EM = Array.from({ length: 128 }, (_, code) => findCharacterWidthEm(String.fromCharCode(code)));

function getWidthEm(character: string): number {
  return ASCII_WIDTHS_EM[character.charCodeAt(0)] ?? findCharacterWidthEm(character);
}

/** An upper bound for the width of `text` on one line. */
export function measureTextEm(text: string): number {
  return sumBy([...text], getWidthEm);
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
