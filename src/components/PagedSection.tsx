import { useState, type ReactElement } from 'react';
import { formatInteger } from '../core/format/quantities';
import { Button } from './Button';
import { Section } from './Section';

const PAGE_ROW_COUNT = 50;

interface PagedSectionProps<Item> {
  title?: string;
  footnote?: string;
  items: readonly Item[];
  initialRowCount: number;
  /** The result needs a `key`. */
  renderRow: (item: Item) => ReactElement;
}

/** A `Section` for a list of any length inside a scrolling screen. A button under the first rows shows more. */
export function PagedSection<Item>({
  items,
  initialRowCount,
  renderRow,
  ...texts
}: PagedSectionProps<Item>): ReactElement | null {
  const [maxRowCount, setMaxRowCount] = useState(initialRowCount);
  if (items.length === 0) return null;
  // The button is as tall as a row, so it never replaces a single one.
  const rowCount = items.length <= maxRowCount + 1 ? items.length : maxRowCount;
  const nextPageRowCount = Math.min(PAGE_ROW_COUNT, items.length - rowCount);
  return (
    <Section {...texts}>
      {items.slice(0, rowCount).map(renderRow)}
      {nextPageRowCount > 0 && (
        <Button
          variant="plain"
          label={`Show ${formatInteger(nextPageRowCount)} more`}
          onPress={() => setMaxRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Section>
  );
}
