import escapeHtml from 'escape-html';
import { sumBy } from '../../../sumBy';
import { splitByWeight } from '../../splitByWeight';
import { SIZES_PT, TEXT_STYLES, type TextStyleName } from './pageLayout';
import { wrapText } from './wrapText';

/** Content that stays on one page. */
export interface Block {
  html: string;
  /** An upper bound. */
  heightPt: number;
}

/** Blocks under a heading, which is repeated on each page. */
export interface Part {
  title: string;
  /** Repeated under the heading, as a table's column titles are. */
  header?: Block;
  blocks: Block[];
}

/** An upper bound for the width of bold text relative to regular text. */
const BOLD_WIDTH_FACTOR = 1.2;

export const SECTION_GAP: Block = { html: '<div class="sectionGap"></div>', heightPt: SIZES_PT.sectionGap };

export function joinBlocks(blocks: readonly Block[]): Block {
  return { html: blocks.map(({ html }) => html).join(''), heightPt: sumBy(blocks, ({ heightPt }) => heightPt) };
}

/** Joins `blocks` into as few as fit a page each. */
export function packBlocks(blocks: readonly Block[]): Block[] {
  return splitByWeight(blocks, ({ heightPt }) => heightPt, SIZES_PT.maxBlock).map(joinBlocks);
}

/** Escapes `text` into one paragraph, or into several if it is taller than a page. */
export function createTextBlocks(text: string, styleName: TextStyleName, widthPt: number): Block[] {
  const { fontPt, linePt, isBold } = TEXT_STYLES[styleName];
  const lines = wrapText(text.replace(/\r\n?/g, '\n'), widthPt / fontPt / (isBold ? BOLD_WIDTH_FACTOR : 1));
  return splitByWeight(lines, () => linePt, SIZES_PT.maxBlock - SIZES_PT.paragraphGap).map((group) => ({
    html: `<p class="${styleName}" dir="auto">${escapeHtml(group.join(''))}</p>`,
    heightPt: SIZES_PT.paragraphGap + group.length * linePt,
  }));
}

function createPartHtml({ title, header }: Part, blocks: readonly Block[], isContinued: boolean): string {
  if (blocks.length === 0) return '';
  const { html } = joinBlocks(blocks);
  const headingHtml = `<h2>${title}${isContinued ? ' <span>(continued)</span>' : ''}</h2>`;
  return headingHtml + (header ? `<div role="table" aria-label="${title}">${header.html}${html}</div>` : html);
}

/**
 * Returns the HTML of each page. The print engines cannot do this: WebKit on iOS neither repeats `thead` nor honours
 * `break-inside` on a row, and expo-print runs no script on Android that could measure the content.
 */
export function paginateParts(firstBlock: Block, parts: readonly Part[], pageHeightPt: number): string[] {
  const pages: string[] = [];
  let page = { ...firstBlock };

  for (const part of parts) {
    const headingHeightPt = SIZES_PT.partHeading + (part.header?.heightPt ?? 0);
    let firstIndex = 0;
    for (const [index, { heightPt }] of part.blocks.entries()) {
      page.heightPt += heightPt + (index === 0 ? headingHeightPt : 0);
      if (page.heightPt <= pageHeightPt) continue;
      pages.push(page.html + createPartHtml(part, part.blocks.slice(firstIndex, index), firstIndex > 0));
      page = { html: '', heightPt: headingHeightPt + heightPt };
      firstIndex = index;
    }
    page.html += createPartHtml(part, part.blocks.slice(firstIndex), firstIndex > 0);
  }
  return [...pages, page.html];
}
