import type { PageLayout } from '../../../../ports/media';
import { getContentHeightPt, getContentWidthPt, SIZES_PT } from './pageLayout';

/** Chosen for paper, and distinct in a greyscale print. */
const COLORS = {
  text: '#16171a',
  secondary: '#55585f',
  rule: '#d6d4cf',
  quietBar: '#c3c2be',
  gap: '#e3e9f2',
  accent: '#c77700',
};

/**
 * Two rules make WebKit print at the same scale as Chromium. The body has a fixed width. And `@supports` hides the
 * `@page` rule, which Android needs, from WebKit, which already has the renderer's margins and would print 8% smaller.
 */
export function createStyleSheet(layout: PageLayout): string {
  const rule = `${SIZES_PT.rule}pt solid ${COLORS.rule}`;
  return `
@supports not (-webkit-nbsp-mode: space) {
  @page { size: ${layout.widthPt}pt ${layout.heightPt}pt; margin: ${layout.marginPt}pt; }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { width: ${getContentWidthPt(layout)}pt; color: ${COLORS.text}; font: ${SIZES_PT.font}pt/${SIZES_PT.line}pt Helvetica, Arial, sans-serif; }

.page { position: relative; min-height: ${getContentHeightPt(layout)}pt; padding-bottom: ${SIZES_PT.footer}pt; }
.page + .page { break-before: page; }
footer { position: absolute; right: 0; bottom: 0; left: 0; display: flex; justify-content: space-between; color: ${COLORS.secondary}; font-size: 8pt; }
p { padding-top: ${SIZES_PT.paragraphGap}pt; white-space: pre-wrap; overflow-wrap: break-word; tab-size: 4; }
.secondary { color: ${COLORS.secondary}; }
.notice, .period { font-weight: bold; }
h2 { height: ${SIZES_PT.partHeading}pt; padding-top: 17pt; font-size: 13pt; line-height: 16pt; }
h2:first-child { height: 24pt; padding-top: 0; }
h2 span { color: ${COLORS.secondary}; font-size: ${SIZES_PT.font}pt; font-weight: normal; }

header { display: flex; align-items: flex-end; justify-content: space-between; height: ${SIZES_PT.documentHeader}pt; padding-bottom: 9pt; border-bottom: 1.5pt solid ${COLORS.accent}; white-space: nowrap; }
h1 { font-size: 24pt; line-height: 30pt; letter-spacing: -0.4pt; }
.dates { font-size: 11pt; line-height: 15pt; }
.origin { color: ${COLORS.secondary}; font-size: 8pt; text-align: right; }
dl { display: flex; align-items: center; justify-content: space-between; height: ${SIZES_PT.totals}pt; white-space: nowrap; }
dt { color: ${COLORS.secondary}; font-size: 8pt; }
dd { font-size: 15pt; font-weight: bold; line-height: 20pt; }

.session { padding: ${SIZES_PT.rowPadding}pt 0; border-top: ${rule}; break-inside: avoid; }
.chart { display: block; width: 100%; height: ${SIZES_PT.chart}pt; }
.chart text { fill: ${COLORS.secondary}; font-size: 7.5px; }
.chart .gap { stroke: ${COLORS.gap}; }
.chart .quiet { stroke: ${COLORS.quietBar}; }
.chart .triggered { stroke: ${COLORS.accent}; }
.chart .threshold { stroke: ${COLORS.accent}; stroke-width: 0.6; stroke-dasharray: 2.5 2.5; }
.chart .axis { stroke: ${COLORS.secondary}; stroke-width: 0.5; }

table { width: 100%; table-layout: fixed; border-spacing: 0; }
th { height: ${SIZES_PT.tableHeader}pt; border-bottom: ${SIZES_PT.rule}pt solid ${COLORS.text}; color: ${COLORS.secondary}; font-size: 8pt; text-align: left; }
td { vertical-align: top; }
tbody { break-inside: avoid; }
.figures td { padding-top: ${SIZES_PT.rowPadding}pt; font-weight: bold; white-space: nowrap; }
.details, .reference, td.picture { padding-bottom: ${SIZES_PT.rowPadding}pt; border-bottom: ${rule}; }
.picture { text-align: right; }
.picture img { display: block; width: ${SIZES_PT.pictureWidth}pt; height: ${SIZES_PT.pictureHeight}pt; margin-left: auto; border-radius: 3pt; object-fit: cover; }
.files { display: flex; height: ${SIZES_PT.fileLine}pt; color: ${COLORS.secondary}; font-size: 7pt; white-space: nowrap; }
.files span { width: 25%; }
`;
}
