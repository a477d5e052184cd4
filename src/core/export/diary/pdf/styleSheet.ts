import type { PageLayout } from '../../../../ports/media';
import { getContentHeightPt, getContentWidthPt, SIZES_PT, TEXT_STYLES } from './pageLayout';

/** Chosen for paper, and distinct in a greyscale print. */
const COLORS = {
  text: '#16171a',
  secondary: '#55585f',
  rule: '#d6d4cf',
  quietBar: '#b5b4b0',
  accent: '#e09400',
};

/** One user unit of a chart is a point, so its text takes `fontPt` in `px`. */
function createTextRules(): string {
  return Object.entries(TEXT_STYLES)
    .map(([className, { fontPt, linePt, isBold, isSecondary }]) => {
      const color = isSecondary ? COLORS.secondary : COLORS.text;
      return `.${className} { color: ${color}; font-size: ${fontPt}pt; line-height: ${linePt}pt; font-weight: ${isBold ? 'bold' : 'normal'}; }
text.${className} { fill: ${color}; font-size: ${fontPt}px; }`;
    })
    .join('\n');
}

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
body { width: ${getContentWidthPt(layout)}pt; color: ${COLORS.text}; font-family: Helvetica, Arial, sans-serif; }
${createTextRules()}

.page { position: relative; min-height: ${getContentHeightPt(layout)}pt; padding-bottom: ${SIZES_PT.footer}pt; }
.page + .page { break-before: page; }
footer { position: absolute; right: 0; bottom: 0; left: 0; display: flex; justify-content: space-between; }
p { padding-top: ${SIZES_PT.paragraphGap}pt; text-align: left; white-space: pre-wrap; overflow-wrap: break-word; tab-size: 4; }
.title, .finding { letter-spacing: -0.02em; }
.note { font-style: italic; }
hr { height: ${SIZES_PT.sectionGap}pt; border: 0; border-bottom: ${SIZES_PT.titleRule}pt solid ${COLORS.accent}; }
.sectionGap { height: ${SIZES_PT.sectionGap}pt; }
h2 { height: ${SIZES_PT.partHeading}pt; padding-top: 18pt; font-size: 12pt; line-height: 15pt; }
h2:first-child { height: 18pt; padding-top: 0; }
h2 span { color: ${COLORS.secondary}; font-size: ${TEXT_STYLES.body.fontPt}pt; font-weight: normal; }

svg { display: block; width: 100%; }
.noise { fill: ${COLORS.accent}; }
.added { fill: none; stroke: ${COLORS.accent}; stroke-width: 0.6; }
.quiet { fill: ${COLORS.quietBar}; }

.columns { display: flex; }
.columns > div { flex: none; padding-right: ${SIZES_PT.columnGap}pt; }
.row, .headerRow { padding: ${SIZES_PT.rowPadding - SIZES_PT.paragraphGap}pt 0 ${SIZES_PT.rowPadding}pt; border-bottom: ${rule}; break-inside: avoid; }
.headerRow { border-color: ${COLORS.secondary}; }
.headerRow .columns { align-items: flex-end; }
img { display: block; max-width: 100%; height: ${SIZES_PT.imageHeight}pt; padding-top: 3pt; }

.signature { display: flex; align-items: flex-end; justify-content: space-between; height: ${SIZES_PT.signature}pt; }
.signature span { width: 31%; padding-top: 3pt; border-top: ${SIZES_PT.rule}pt solid ${COLORS.text}; }
`;
}
