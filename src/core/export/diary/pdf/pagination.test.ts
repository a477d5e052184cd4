import { SIZES_PT } from './pageLayout';
import { createTextBlocks, paginateParts } from './pagination';

const PAGE_HEIGHT_PT = 700;

function paginateRows(firstBlockHeightPt: number, rowHeightsPt: number[]) {
  const blocks = rowHeightsPt.map((heightPt, index) => ({ html: `[${index}]`, heightPt }));
  const part = { title: 'Title', header: { html: '[header]', heightPt: 18 }, blocks };
  return paginateParts({ html: '[first]', heightPt: firstBlockHeightPt }, [part], PAGE_HEIGHT_PT);
}

test('repeats the heading and the table header on each page', () => {
  expect(paginateRows(100, [300, 300, 300])).toEqual([
    '[first]<h2>Title</h2><div role="table" aria-label="Title">[header][0]</div>',
    '<h2>Title <span>(continued)</span></h2><div role="table" aria-label="Title">[header][1][2]</div>',
  ]);
});

test('moves a heading to the page of its first row', () => {
  expect(paginateRows(600, [60])).toEqual([
    '[first]',
    '<h2>Title</h2><div role="table" aria-label="Title">[header][0]</div>',
  ]);
});

test('leaves out a part without rows', () => {
  expect(paginateRows(100, [])).toEqual(['[first]']);
});

test('divides a text that is taller than a page', () => {
  const heightsPt = createTextBlocks('a\n'.repeat(1000), 'note', 400).map(({ heightPt }) => heightPt);

  expect(heightsPt.length).toBeGreaterThan(1);
  expect(Math.max(...heightsPt)).toBeLessThanOrEqual(SIZES_PT.maxBlock);
});
