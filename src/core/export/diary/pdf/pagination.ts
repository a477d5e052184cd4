import escapeHtml from 'escape-html';
import { sumBy } from '../../../sumBy';
import { splitByWeight } from '../../splitByWeight';
import { SIZES_PT } from './pageLayout';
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
  /** If set, the blocks are the bodies of a table with this header. */
  tableHeaderHtml: string | null;
  blocks: Block[];
}

export function joinBlocks(blocks: readonly Block[]): Block {
  return { html: blocks.map(({ html }) => html).join(''), heightPt: sumBy(blocks, ({ heightPt }) => heightPt) };
}

/** Joins `blocks` into as few as fit a page each. */
export function packBlocks(blocks: readonly Block[]): Block[] {
  return splitByWeight(blocks, ({ heightPt }) => heightPt, SIZES_PT.maxBlock).map(joinBlocks);
}

/** Escapes `text` into one paragraph, or into several if it is taller than a page. */
export function createTextBlocks(text: string, className: string, widthPt: number): Block[] {
  const lines = wrapText(text.replace(/\r\n?/g, '\n'), widthPt / SIZES_PT.font);
  return splitByWeight(lines, () => SIZES_PT.line, SIZES_PT.maxBlock - SIZES_PT.paragraphGap).map((group) => ({
    html: `<p class="${className}" dir="auto">${escapeHtml(group.join(''))}</p>`,
    heightPt: SIZES_PT.paragraphGap + group.length * SIZES_PT.line,
  }));
}

function createPartHtml({ title, tableHeaderHtml }: Part, blocks: readonly Block[], isContinued: boolean): string {
  if (blocks.length === 0) return '';
  const { html } = joinBlocks(blocks);
  const headingHtml = `<h2>${title}${isContinued ? ' <span>(continued)</span>' : ''}</h2>`;
  return headingHtml + (tableHeaderHtml === null ? html : `<table>${tableHeaderHtml}${html}</table>`);
}

/**
 * Returns the HTML of each page. The print engines cannot do this: WebKit on iOS neither repeats `thead` nor honours
 * `break-inside` on a row, and expo-print runs no script on Android that could measure the content.
 */
export function paginateParts(firstBlock: Block, parts: readonly Part[], pageHeightPt: number): string[] {
  const pages: string[] = [];
  let page = { ...firstBlock };

  for (const part of parts) {
    const headingHeightPt = SIZES_PT.partHeading + (part.tableHeaderHtml === null ? 0 : SIZES_PT.tableHeader);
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
