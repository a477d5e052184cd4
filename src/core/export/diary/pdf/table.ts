import { sumBy } from '../../../sumBy';
import { SIZES_PT, type TextStyleName } from './pageLayout';
import { createTextBlocks, joinBlocks, packBlocks, type Block } from './pagination';

export interface Column {
  title: string;
  /** Includes `SIZES_PT.columnGap`. Columns without it share the remaining width. */
  widthPt?: number;
}

/** Paragraphs from top to bottom, by their style. An empty one is omitted. */
export type Cell = Partial<Record<TextStyleName, string>>;

export interface Table {
  header: Block;
  /** The width of a row's `details`, which start under the second column. */
  detailsWidthPt: number;
  /** One row, and continuation rows if `details` are taller than a page. */
  createRows(cells: readonly Cell[], details?: readonly Block[]): Block[];
}

export function createCellBlock(cell: Cell, widthPt: number): Block {
  const paragraphs = Object.entries(cell) as [TextStyleName, string][];
  return joinBlocks(paragraphs.flatMap(([styleName, text]) => createTextBlocks(text, styleName, widthPt)));
}

/** Puts `cells` side by side. Text wraps within its width, so no two cells overlap. */
export function createColumnsBlock(cells: readonly Cell[], widthsPt: readonly number[]): Block {
  const blocks = cells.map((cell, index) => createCellBlock(cell, widthsPt[index]! - SIZES_PT.columnGap));
  const cellsHtml = blocks.map(({ html }, index) => `<div style="width:${widthsPt[index]}pt">${html}</div>`).join('');
  return {
    html: `<div class="columns">${cellsHtml}</div>`,
    heightPt: Math.max(...blocks.map(({ heightPt }) => heightPt)),
  };
}

function createRow(className: string, content: Block): Block {
  return {
    html: `<div role="row" class="${className}">${content.html}</div>`,
    heightPt: content.heightPt + 2 * SIZES_PT.rowPadding - SIZES_PT.paragraphGap + SIZES_PT.rule,
  };
}

export function createTable(columns: readonly Column[], tableWidthPt: number): Table {
  const flexibleCount = columns.filter(({ widthPt }) => widthPt === undefined).length;
  const flexibleWidthPt = (tableWidthPt - sumBy(columns, ({ widthPt = 0 }) => widthPt)) / flexibleCount;
  const widthsPt = columns.map(({ widthPt = flexibleWidthPt }) => widthPt);
  const indentPt = widthsPt[0]!;

  function createBodyRow(cells: readonly Cell[], details: Block): Block {
    const indentedDetails = { ...details, html: `<div style="margin-left:${indentPt}pt">${details.html}</div>` };
    return createRow('row', joinBlocks([createColumnsBlock(cells, widthsPt), indentedDetails]));
  }

  return {
    header: createRow(
      'headerRow',
      createColumnsBlock(
        columns.map(({ title }) => ({ columnTitle: title })),
        widthsPt,
      ),
    ),
    detailsWidthPt: tableWidthPt - indentPt,
    createRows(cells, details = []) {
      const [firstDetails = joinBlocks([]), ...remainingDetails] = packBlocks(details);
      const continuationCells = [cells[0]!, { caption: 'Continued' }];
      return [
        createBodyRow(cells, firstDetails),
        ...remainingDetails.map((block) => createBodyRow(continuationCells, block)),
      ];
    },
  };
}
